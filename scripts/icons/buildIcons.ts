import { Resvg } from '@resvg/resvg-js';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { buildIconSvg, drawBackground, drawMark } from './iconArtwork';

interface Icon {
  name: string;
  sizePx: number;
  svg: string;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
}

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/icons');
/** An Android launcher shows the middle 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 72 / 108;
const FAVICON_CORNER_RATIO = 0.22;

const fullIcon = drawBackground() + drawMark();
const silhouette = drawMark('#ffffff');

const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, svg: buildIconSvg(fullIcon, 1), isOpaque: true },
  { name: 'adaptive-background', sizePx: 432, svg: buildIconSvg(drawBackground(), ADAPTIVE_SCALE) },
  { name: 'adaptive-foreground', sizePx: 432, svg: buildIconSvg(drawMark(), ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', sizePx: 432, svg: buildIconSvg(silhouette, ADAPTIVE_SCALE) },
  { name: 'notification', sizePx: 96, svg: buildIconSvg(silhouette, 1.36) },
  { name: 'splash', sizePx: 1024, svg: buildIconSvg(drawMark(), 1.2) },
  { name: 'favicon', sizePx: 128, svg: buildIconSvg(fullIcon, 1.1, FAVICON_CORNER_RATIO) },
];

async function writeIcon({ name, sizePx, svg, isOpaque }: Icon): Promise<void> {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  const image = sharp(renderer.render().asPng());
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void Promise.all(ICONS.map(writeIcon));

import sharp, { type OverlayOptions } from 'sharp';

import type { EncodedPlate } from './encodePlate';

const BACKGROUND_COLORS = ['#f6f8f9', '#0b1622'];
const CELL_WIDTH = 800;
const CELL_HEIGHT = 500;
const LIST_WIDTH = 96;

async function renderCell({ image, thumbnail }: EncodedPlate, background: string): Promise<Buffer> {
  const listImage = await sharp(thumbnail).resize(LIST_WIDTH).png().toBuffer();
  return sharp(image)
    .resize(CELL_WIDTH, CELL_HEIGHT)
    .flatten({ background })
    .composite([{ input: listImage, gravity: 'southwest' }])
    .png()
    .toBuffer();
}

/** Writes a PNG with one row for each plate: large and at list size, on a light and a dark background. */
export async function writeReviewSheet(plates: readonly EncodedPlate[], outputPath: string): Promise<void> {
  const cells = await Promise.all(
    plates.flatMap((plate, rowIndex) =>
      BACKGROUND_COLORS.map(async (background, columnIndex): Promise<OverlayOptions> => ({
        input: await renderCell(plate, background),
        left: columnIndex * CELL_WIDTH,
        top: rowIndex * CELL_HEIGHT,
      })),
    ),
  );
  const size = { width: BACKGROUND_COLORS.length * CELL_WIDTH, height: plates.length * CELL_HEIGHT };
  await sharp({ create: { ...size, channels: 3, background: '#fff' } })
    .composite(cells)
    .png()
    .toFile(outputPath);
}

import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { range } from 'fontnik';

import { GLYPH_RANGES, MAP_FONTS, type GlyphRange, type MapFont } from '../../src/lib/map/glyphs';
import type { OutputFile } from './outputFile';

const FONT_FILES: Record<MapFont, string> = {
  'Inter-Medium': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'Inter-Bold': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const renderGlyphRange = promisify(range);

async function buildGlyphFile(fontName: MapFont, glyphRange: GlyphRange): Promise<OutputFile> {
  const font = await readFile(require.resolve(FONT_FILES[fontName]));
  const [start, end] = glyphRange.split('-').map(Number);
  return {
    path: `assets/map/glyphs/${fontName}/${glyphRange}.pbf`,
    content: await renderGlyphRange({ font, start, end }),
  };
}

export function buildGlyphs(): Promise<OutputFile[]> {
  return Promise.all(
    MAP_FONTS.flatMap((fontName) => GLYPH_RANGES.map((glyphRange) => buildGlyphFile(fontName, glyphRange))),
  );
}

export const MAP_FONTS = ['Inter-Medium', 'Inter-Bold'] as const;

export type MapFont = (typeof MAP_FONTS)[number];

/** Latin, extended Latin, Greek, and punctuation such as dashes and curly quotes. */
export const GLYPH_RANGES = ['0-255', '256-511', '768-1023', '8192-8447'] as const;

export type GlyphRange = (typeof GLYPH_RANGES)[number];

const GLYPH_RANGE_SIZE = 256;

function isInBundledRange(character: string): boolean {
  const start = Math.floor(character.charCodeAt(0) / GLYPH_RANGE_SIZE) * GLYPH_RANGE_SIZE;
  return GLYPH_RANGES.some((range) => range.startsWith(`${start}-`));
}

/** MapLibre Native never draws a tile that waits for a missing glyph range, so user text must be filtered. */
export function removeUnbundledCharacters(text: string): string {
  return [...text].filter(isInBundledRange).join('').trim();
}

import pack from '../../assets/map/cyprus.pmtiles';
import boldLatin from '../../assets/map/glyphs/Inter-Bold/0-255.pbf';
import boldLatinExtended from '../../assets/map/glyphs/Inter-Bold/256-511.pbf';
import boldGreek from '../../assets/map/glyphs/Inter-Bold/768-1023.pbf';
import boldPunctuation from '../../assets/map/glyphs/Inter-Bold/8192-8447.pbf';
import mediumLatin from '../../assets/map/glyphs/Inter-Medium/0-255.pbf';
import mediumLatinExtended from '../../assets/map/glyphs/Inter-Medium/256-511.pbf';
import mediumGreek from '../../assets/map/glyphs/Inter-Medium/768-1023.pbf';
import mediumPunctuation from '../../assets/map/glyphs/Inter-Medium/8192-8447.pbf';
import type { GlyphRange, MapFont } from '../lib/map/glyphs';

export const PACK_ASSET = pack;

export const GLYPH_ASSETS: Record<MapFont, Record<GlyphRange, number>> = {
  'Inter-Bold': {
    '0-255': boldLatin,
    '256-511': boldLatinExtended,
    '768-1023': boldGreek,
    '8192-8447': boldPunctuation,
  },
  'Inter-Medium': {
    '0-255': mediumLatin,
    '256-511': mediumLatinExtended,
    '768-1023': mediumGreek,
    '8192-8447': mediumPunctuation,
  },
};

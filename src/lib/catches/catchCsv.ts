import Papa from 'papaparse';

import type { Species } from '../species/species';
import { formatClockTime, getDayKey } from '../time/cyprusTime';
import type { Catch } from './catch';
import type { CatchList } from './catchList';
import { listCatchWarnings } from './catchWarnings';
import { GRAMS_PER_KG, MM_PER_CM } from './measures';

/** Without it Excel decodes the file in the system code page, which garbles Greek. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export interface CsvOptions {
  includesCoordinates: boolean;
  findSpecies(speciesId: string): Species | undefined;
  getSpotName(record: Catch): string | null;
}

/** Written as it is, so free text must already be escaped. */
type CsvCell = string | number | null | undefined;
type CsvColumns = Record<string, (record: Catch) => CsvCell>;

const COORDINATE_COLUMNS: CsvColumns = {
  latitude: (record) => record.position?.lat,
  longitude: (record) => record.position?.lon,
};

/** Escaping is most of the work, and species and spot names repeat, so each distinct text is escaped once. */
function createTextEscaper(): (text: string | null | undefined) => string {
  const escapedByText = new Map<string, string>();
  return (text) => {
    if (!text) return '';
    const escapedText =
      escapedByText.get(text) ?? Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
    escapedByText.set(text, escapedText);
    return escapedText;
  };
}

/** RFC 4180 text with a header and one row a catch, oldest first, in metric units and Cyprus time. */
export function serializeCatchCsv(catches: CatchList, options: CsvOptions): string {
  const { includesCoordinates, findSpecies, getSpotName } = options;
  const escapeText = createTextEscaper();
  const columns: CsvColumns = {
    date: (record) => getDayKey(record.caughtAtMs),
    time: (record) => formatClockTime(record.caughtAtMs),
    species: (record) => escapeText(findSpecies(record.speciesId)?.name.en ?? record.speciesId),
    species_greek: (record) => escapeText(findSpecies(record.speciesId)?.name.el),
    species_latin: (record) => escapeText(findSpecies(record.speciesId)?.nameLatin),
    length_cm: (record) => record.lengthMm / MM_PER_CM,
    weight_kg: (record) => record.weightGrams / GRAMS_PER_KG,
    weight_estimated: (record) => (record.isWeightEstimated ? 'yes' : 'no'),
    minimum_cm: (record) => record.minSizeMm && record.minSizeMm / MM_PER_CM,
    size_verdict: ({ sizeVerdict, speciesId }) =>
      sizeVerdict === 'no_minimum' && !findSpecies(speciesId) ? 'not_checked' : sizeVerdict,
    warnings: (record) => listCatchWarnings(record, findSpecies(record.speciesId), catches).join(' '),
    spot: (record) => escapeText(getSpotName(record)),
    ...(includesCoordinates && COORDINATE_COLUMNS),
    note: (record) => escapeText(record.note),
  };
  const cellGetters = Object.values(columns);
  const rows = catches.map((record) => cellGetters.map((getCell) => getCell(record))).reverse();
  return BYTE_ORDER_MARK + [Object.keys(columns), ...rows].map((cells) => cells.join(',')).join('\r\n');
}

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

type CsvCell = string | number | null | undefined;
type CsvColumns = Record<string, (record: Catch) => CsvCell>;

const COORDINATE_COLUMNS: CsvColumns = {
  latitude: (record) => record.position?.lat,
  longitude: (record) => record.position?.lon,
};

/** RFC 4180 text with a header and one row a catch, oldest first, in metric units and Cyprus time. */
export function serializeCatchCsv(catches: CatchList, options: CsvOptions): string {
  const { includesCoordinates, findSpecies, getSpotName } = options;
  const columns: CsvColumns = {
    date: (record) => getDayKey(record.caughtAtMs),
    time: (record) => formatClockTime(record.caughtAtMs),
    species: (record) => findSpecies(record.speciesId)?.name.en ?? record.speciesId,
    species_greek: (record) => findSpecies(record.speciesId)?.name.el,
    species_latin: (record) => findSpecies(record.speciesId)?.nameLatin,
    length_cm: (record) => record.lengthMm / MM_PER_CM,
    weight_kg: (record) => record.weightGrams / GRAMS_PER_KG,
    weight_estimated: (record) => (record.isWeightEstimated ? 'yes' : 'no'),
    minimum_cm: (record) => record.minSizeMm && record.minSizeMm / MM_PER_CM,
    size_verdict: (record) => record.sizeVerdict,
    warnings: (record) => listCatchWarnings(record, findSpecies(record.speciesId), catches).join(' '),
    spot: getSpotName,
    ...(includesCoordinates && COORDINATE_COLUMNS),
    note: (record) => record.note,
  };
  const cellGetters = Object.values(columns);
  const rows = catches.map((record) => cellGetters.map((getCell) => getCell(record))).reverse();
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PATTERN });
}

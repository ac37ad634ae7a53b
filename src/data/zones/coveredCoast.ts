import type { CoastStretch } from '../../lib/coast/coastStretch';

const KATO_PYRGOS_SPOT = { lat: 35.18648, lon: 32.68999 };
const MANSOURA_SPOT = { lat: 35.19361, lon: 32.63993 };
const PACHYAMMOS_BEACH = { lat: 35.175, lon: 32.585 };
/** The northernmost beach of Kapparis. */
const ARMYROPIGADO_BEACH = { lat: 35.061, lon: 34.007 };

const MARGIN_M = 200;

/** The coast for which zones were collected. The gap between the two stretches is at Kokkina. */
export const COVERED_COAST: readonly CoastStretch[] = [
  { from: KATO_PYRGOS_SPOT, to: MANSOURA_SPOT, marginM: MARGIN_M },
  { from: PACHYAMMOS_BEACH, to: ARMYROPIGADO_BEACH, marginM: MARGIN_M },
];

/** A range of neoprene thickness. A null `maxMm` means "or thicker". */
export interface Wetsuit {
  minMm: number;
  maxMm: number | null;
}

export function suggestWetsuit(seaTempC: number): Wetsuit {
  if (seaTempC >= 26) return { minMm: 1.5, maxMm: 3 };
  if (seaTempC >= 22) return { minMm: 3, maxMm: 5 };
  if (seaTempC >= 18) return { minMm: 5, maxMm: 7 };
  return { minMm: 7, maxMm: null };
}

import type { Translate } from '../../../i18n/translate';

/** A chart's spoken summary: the lowest and highest of the day's known `values`. */
export function describeDayRange(
  t: Translate,
  values: readonly (number | null)[],
  formatValue: (value: number) => string,
): string {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return t('conditions.verdict.no_data');
  return t('spot.dayRange', {
    min: formatValue(Math.min(...knownValues)),
    max: formatValue(Math.max(...knownValues)),
  });
}

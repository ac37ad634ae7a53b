import { findSpecies } from '../../data/species/speciesCatalog';
import type { Localizer } from '../../i18n/localizer';
import { OTHER_SPECIES_ID, type Catch } from '../../lib/catches/catch';
import { getDayStartMs, toWallClock } from '../../lib/time/cyprusTime';

export function getSpeciesName(speciesId: string, { t, nameLanguage }: Localizer): string {
  if (speciesId === OTHER_SPECIES_ID) return t('log.otherSpecies');
  return findSpecies(speciesId)?.name[nameLanguage] ?? t('log.unknownSpecies', { id: speciesId });
}

export function formatCatchWeight(
  { weightGrams, isWeightEstimated }: Catch,
  { formatWeight }: Localizer,
): string {
  return `${isWeightEstimated ? '≈\u00a0' : ''}${formatWeight(weightGrams)}`;
}

export function formatCatchDay(timeMs: number, nowMs: number, i18n: Localizer): string {
  const dayStartMs = getDayStartMs(timeMs);
  if (dayStartMs === getDayStartMs(nowMs)) return i18n.t('common.today');
  if (dayStartMs === getDayStartMs(nowMs, -1)) return i18n.t('log.yesterday');
  const isCurrentYear = toWallClock(timeMs).year === toWallClock(nowMs).year;
  return isCurrentYear ? i18n.formatLongDate(timeMs) : i18n.formatFullDate(timeMs);
}

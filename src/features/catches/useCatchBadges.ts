import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { listCatchWarnings } from '../../lib/catches/catchWarnings';
import { getVerdictAppearance, WARNING_APPEARANCES, type StatusAppearance } from './catchAppearance';

export interface CatchBadge extends StatusAppearance {
  label: string;
}

/** The size verdict and the warnings of a logged catch. */
export function useCatchBadges(record: Catch): CatchBadge[] {
  const { t, formatMinimumLength } = useI18n();
  const warnings = useStore(
    useStores().catchLog,
    useShallow((state) => listCatchWarnings(record, findSpecies(record.speciesId), state.catches)),
  );
  const warningBadges = warnings.map((warning) => ({
    ...WARNING_APPEARANCES[warning],
    label: t(`log.warning.${warning}`),
  }));

  const { sizeVerdict, minSizeMm } = record;
  const verdictAppearance = getVerdictAppearance(sizeVerdict, warnings);
  if (!verdictAppearance) return warningBadges;

  const labelParts = [t(`log.verdict.${sizeVerdict}`)];
  if (sizeVerdict === 'undersize' && minSizeMm !== null) {
    labelParts.push(t('log.verdict.minimum', { length: formatMinimumLength(minSizeMm) }));
  }
  return [{ ...verdictAppearance, label: labelParts.join(' · ') }, ...warningBadges];
}

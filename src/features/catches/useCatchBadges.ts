import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { RULE_PARAMS } from '../../data/ruleParams';
import { findSpecies } from '../../data/species/speciesCatalog';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { isForbiddenToKeep, listCatchWarnings } from '../../lib/catches/catchWarnings';
import { exceedsOnlyRollingLimit } from '../../lib/catches/dailyLimit';
import { listTimeAndZoneWarnings } from '../../lib/catches/timeAndZoneWarnings';
import { isSizeImplausible } from '../../lib/catches/weightEstimate';
import { getVerdictAppearance, WARNING_APPEARANCES, type StatusAppearance } from './catchAppearance';
import { useCatchRuleData } from './useCatchRuleData';

export interface CatchBadge extends StatusAppearance {
  label: string;
}

/** The size verdict and the warnings of a logged catch. */
export function useCatchBadges(record: Catch, isExtraFish = false): CatchBadge[] {
  const { t, formatFishLength } = useI18n();
  const { catchLog } = useStores();
  const ruleData = useCatchRuleData();
  const species = findSpecies(record.speciesId);
  const speciesWarnings = useStore(
    catchLog,
    useShallow(({ catches }) => listCatchWarnings(record, species, catches)),
  );
  const timeAndZoneWarnings = useMemo(() => listTimeAndZoneWarnings(record, ruleData), [record, ruleData]);
  const exceedsRollingLimit = useStore(catchLog, ({ catches }) =>
    exceedsOnlyRollingLimit(catches, record.caughtAtMs, RULE_PARAMS),
  );
  const warnings = [...speciesWarnings, ...timeAndZoneWarnings];
  if (isSizeImplausible(species, record)) warnings.push('implausible_size');
  const badges = warnings.map((warning) => ({
    ...WARNING_APPEARANCES[warning],
    label: t(`log.warning.${warning}`),
  }));

  const { sizeVerdict, minSizeMm } = record;
  const verdictAppearance = getVerdictAppearance(sizeVerdict, warnings);
  const labelParts = [t(`log.verdict.${sizeVerdict}`)];
  if (sizeVerdict === 'undersize' && minSizeMm !== null) {
    labelParts.push(t('log.verdict.minimum', { length: formatFishLength(minSizeMm) }));
  }
  if (verdictAppearance) badges.unshift({ ...verdictAppearance, label: labelParts.join(' · ') });

  if (exceedsRollingLimit) badges.push({ tone: 'poor', icon: 'alert', label: t('log.limit.last24Hours') });
  else if (isExtraFish && !isForbiddenToKeep(record, warnings)) {
    badges.push({ tone: 'accent', label: t('log.extraFish') });
  }
  return badges;
}

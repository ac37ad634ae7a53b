import { useMemo } from 'react';

import { RULE_PARAMS } from '../../data/ruleParams';
import { getZoneIndex } from '../../data/zones/zoneQueries';
import { useSpots } from '../../hooks/useSpots';
import type { CatchRuleData } from '../../lib/catches/timeAndZoneWarnings';

export function useCatchRuleData(): CatchRuleData {
  const spots = useSpots();
  return useMemo(() => ({ rules: RULE_PARAMS, zones: getZoneIndex(), spots }), [spots]);
}

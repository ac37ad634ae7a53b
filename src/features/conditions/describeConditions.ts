import type { Localizer } from '../../i18n/localizer';
import type { ScoredHour } from '../../lib/conditions/forecastHour';
import { classifySeaState } from '../../lib/conditions/seaState';
import { classifyWindStrength } from '../../lib/conditions/windStrength';

/** For example "Flat sea, light offshore wind". */
export function describeConditions({ t }: Localizer, hour: ScoredHour): string {
  return t('conditions.summary', {
    sea: t(`conditions.seaState.${classifySeaState(hour.waveHeightM)}`),
    strength: t(`conditions.windStrength.${classifyWindStrength(hour.windSpeedKmh)}`),
    direction: t(`conditions.windClass.${hour.windClass}`).toLowerCase(),
  });
}

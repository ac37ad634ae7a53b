import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { Localizer } from '../../../i18n/localizer';
import type { ForecastHour } from '../../../lib/conditions/forecastHour';
import type { SeriesDefinition } from './seriesDefinitions';

export const PLOT_HEIGHT = 68;
export const PLOT_TOP_Y = 6;
export const PLOT_BASELINE_Y = PLOT_HEIGHT - 6;

export interface ValueScale {
  /** From the user's unit to y. */
  displayScale: ScaleLinear<number, number>;
  /** From the stored metric value to y. */
  getValueY(value: number): number;
}

export function createValueScale(
  series: SeriesDefinition,
  hours: readonly ForecastHour[],
  localizer: Localizer,
): ValueScale {
  const values = hours.flatMap((hour) => [
    hour[series.field] ?? 0,
    hour[series.secondaryField ?? series.field] ?? 0,
  ]);
  const maxQuantity = series.convertValue(Math.max(series.scaleMax, ...values), localizer);
  const displayScale = scaleLinear([0, maxQuantity.value], [PLOT_BASELINE_Y, PLOT_TOP_Y]);
  return { displayScale, getValueY: (value) => displayScale(series.convertValue(value, localizer).value) };
}

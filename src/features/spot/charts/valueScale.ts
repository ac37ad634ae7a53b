import type { Localizer } from '../../../i18n/localizer';
import type { ForecastHour } from '../../../lib/conditions/forecastHour';
import type { SeriesDefinition } from './seriesDefinitions';

export const PLOT_HEIGHT = 68;
export const PLOT_TOP_Y = 6;
export const PLOT_BASELINE_Y = PLOT_HEIGHT - 6;

const TICK_STEPS = [1, 2, 5, 10, 20, 50];
const MAX_TICK_INTERVAL_COUNT = 3;

export interface ValueScale {
  /** Round values in the user's unit. */
  ticks: { value: number; y: number }[];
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
  const maxValue = series.convertValue(Math.max(series.scaleMax, ...values), localizer).value;
  const tickStep =
    TICK_STEPS.find((step) => maxValue / step <= MAX_TICK_INTERVAL_COUNT) ?? Math.floor(maxValue);
  const tickValues = Array.from(
    { length: Math.floor(maxValue / tickStep) + 1 },
    (_, index) => index * tickStep,
  );

  function toY(displayValue: number): number {
    return PLOT_BASELINE_Y - (displayValue / maxValue) * (PLOT_BASELINE_Y - PLOT_TOP_Y);
  }

  return {
    ticks: tickValues.map((value) => ({ value, y: toY(value) })),
    getValueY: (value) => toY(series.convertValue(value, localizer).value),
  };
}

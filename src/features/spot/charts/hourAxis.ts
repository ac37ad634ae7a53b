import { millisecondsInHour } from 'date-fns/constants';

import type { DayOutlook } from '../../../lib/conditions/dayOutlook';

/** Room for the value labels on the left of every chart. */
export const VALUE_AXIS_WIDTH = 24;

/** The horizontal geometry that the stacked charts share. Each hour has a column. */
export interface HourAxis {
  width: number;
  columnWidth: number;
  getTimeX(timeMs: number): number;
  getColumnCenterX(hourIndex: number): number;
  findHourIndex(x: number): number;
}

export function createHourAxis({ dayStartMs, hours }: DayOutlook, width: number): HourAxis {
  const columnWidth = Math.max(0, width - VALUE_AXIS_WIDTH) / hours.length;
  return {
    width,
    columnWidth,
    getTimeX: (timeMs) => VALUE_AXIS_WIDTH + ((timeMs - dayStartMs) / millisecondsInHour) * columnWidth,
    getColumnCenterX: (hourIndex) => VALUE_AXIS_WIDTH + (hourIndex + 0.5) * columnWidth,
    findHourIndex: (x) => Math.floor((x - VALUE_AXIS_WIDTH) / columnWidth),
  };
}

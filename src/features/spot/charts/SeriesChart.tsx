import { useMemo, type ReactElement } from 'react';

import { useI18n } from '../../../i18n/I18nContext';
import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import { MISSING_VALUE } from '../../conditions/scoreAppearance';
import { ChartFrame } from './ChartFrame';
import { describeDayRange } from './describeDayRange';
import type { HourAxis } from './hourAxis';
import type { SeriesDefinition } from './seriesDefinitions';
import { SeriesPlot } from './SeriesPlot';
import { createValueScale } from './valueScale';

interface SeriesChartProps {
  series: SeriesDefinition;
  outlook: DayOutlook;
  axis: HourAxis;
  hourIndex: number;
}

export function SeriesChart({ series, outlook, axis, hourIndex }: SeriesChartProps): ReactElement {
  const localizer = useI18n();
  const { t, formatQuantity } = localizer;
  const scale = useMemo(
    () => createValueScale(series, outlook.hours, localizer),
    [series, outlook, localizer],
  );
  const values = outlook.hours.map((hour) => hour[series.field]);
  const value = values[hourIndex];
  const details = series
    .describeDetails(outlook.hours[hourIndex], localizer)
    .filter((detail) => detail !== null);

  function formatValue(metricValue: number): string {
    return formatQuantity(series.convertValue(metricValue, localizer));
  }

  return (
    <ChartFrame
      title={t(`spot.factor.${series.name}`)}
      reading={value === null ? MISSING_VALUE : [formatValue(value), ...details].join(' · ')}
      summary={describeDayRange(t, values, formatValue)}
      cursorX={axis.getColumnCenterX(hourIndex)}
      cursorY={value === null ? undefined : scale.getValueY(value)}
    >
      <SeriesPlot series={series} outlook={outlook} axis={axis} scale={scale} />
    </ChartFrame>
  );
}

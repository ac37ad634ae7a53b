import { area, curveMonotoneX, type Area } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import type { ForecastHour } from '../../../lib/conditions/forecastHour';
import { usePalette } from '../../../theme/ThemeContext';
import { ChartLabel } from '../../../ui/ChartLabel';
import { VALUE_AXIS_WIDTH, type HourAxis } from './hourAxis';
import type { SeriesDefinition, SeriesField } from './seriesDefinitions';
import { PLOT_BASELINE_Y, PLOT_HEIGHT, PLOT_TOP_Y, type ValueScale } from './valueScale';

interface SeriesPlotProps {
  series: SeriesDefinition;
  outlook: DayOutlook;
  axis: HourAxis;
  scale: ValueScale;
}

export const SeriesPlot = memo(function SeriesPlot({
  series,
  outlook,
  axis,
  scale,
}: SeriesPlotProps): ReactElement {
  const palette = usePalette();
  const { hours, legalHours } = outlook;

  /** A missing value leaves a gap. */
  function createArea(field: SeriesField): Area<ForecastHour> {
    return area<ForecastHour>()
      .defined((hour) => hour[field] !== null)
      .x((_hour, hourIndex) => axis.getColumnCenterX(hourIndex))
      .y0(PLOT_BASELINE_Y)
      .y1((hour) => scale.getValueY(hour[field] ?? 0))
      .curve(curveMonotoneX);
  }

  function buildRulePath(y: number): string {
    return `M${VALUE_AXIS_WIDTH} ${y}H${axis.width}`;
  }

  function buildBandPath(startX: number, endX: number): string {
    return `M${startX} ${PLOT_TOP_Y}H${endX}V${PLOT_BASELINE_Y}H${startX}Z`;
  }

  const mainArea = createArea(series.field);
  return (
    <Svg width={axis.width} height={PLOT_HEIGHT}>
      <G fill={palette.neutral.soft} opacity={0.7}>
        <Path d={buildBandPath(VALUE_AXIS_WIDTH, axis.getTimeX(legalHours.opensAtMs))} />
        <Path d={buildBandPath(axis.getTimeX(legalHours.closesAtMs), axis.width)} />
      </G>
      {scale.ticks.map((tick) => (
        <G key={tick.value}>
          <Path d={buildRulePath(tick.y)} stroke={palette.border} />
          <ChartLabel x={VALUE_AXIS_WIDTH - 5} y={tick.y + 4} textAnchor="end">
            {tick.value}
          </ChartLabel>
        </G>
      ))}
      {series.hazardThreshold !== undefined && (
        <Path
          d={buildRulePath(scale.getValueY(series.hazardThreshold))}
          stroke={palette.poor.solid}
          strokeDasharray="3 3"
        />
      )}
      <Path d={mainArea(hours) ?? ''} fill={palette.accent.solid} opacity={0.16} />
      <G fill="none" stroke={palette.accent.solid} strokeLinecap="round">
        <Path d={mainArea.lineY1()(hours) ?? ''} strokeWidth={2} />
        {series.secondaryField && (
          <Path
            d={createArea(series.secondaryField).lineY1()(hours) ?? ''}
            strokeWidth={1.5}
            strokeDasharray="1 4"
          />
        )}
      </G>
    </Svg>
  );
});

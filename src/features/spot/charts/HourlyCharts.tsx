import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../../i18n/I18nContext';
import { usePalette } from '../../../theme/ThemeContext';
import { Card } from '../../../ui/Card';
import { ScrubArea } from '../../../ui/ScrubArea';
import { useLayoutWidth } from '../../../ui/useLayoutWidth';
import { MurkyNote } from '../../conditions/MurkyNote';
import { MISSING_VALUE } from '../../conditions/scoreAppearance';
import { ChartFrame } from './ChartFrame';
import { describeDayRange } from './describeDayRange';
import { describeHourVerdict } from './describeHourVerdict';
import { createHourAxis } from './hourAxis';
import { HourLabels } from './HourLabels';
import { HourStepper, type HourSelectionProps } from './HourStepper';
import { ScorePlot } from './ScorePlot';
import { SeriesChart } from './SeriesChart';
import { SWELL_SERIES, VISIBILITY_SERIES, WAVE_SERIES, WIND_SERIES } from './seriesDefinitions';
import { WindArrows } from './WindArrows';

export function HourlyCharts({ outlook, hourIndex, onSelectHour }: HourSelectionProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const { width, onLayout } = useLayoutWidth();
  const axis = useMemo(() => createHourAxis(outlook, width), [outlook, width]);
  const hour = outlook.hours[hourIndex];

  function selectHourAt(x: number): void {
    onSelectHour(Math.min(outlook.hours.length - 1, Math.max(0, axis.findHourIndex(x))));
  }

  return (
    <Card>
      <HourStepper outlook={outlook} hourIndex={hourIndex} onSelectHour={onSelectHour} />
      <ScrubArea onScrub={selectHourAt}>
        <View onLayout={onLayout}>
          <ChartFrame
            title={t('spot.diveScore')}
            reading={`${hour.score ?? MISSING_VALUE} · ${describeHourVerdict(t, outlook, hour)}`}
            summary={describeDayRange(
              t,
              outlook.hours.map(({ score }) => score),
              String,
            )}
            cursorX={axis.getColumnCenterX(hourIndex)}
          >
            <ScorePlot outlook={outlook} axis={axis} />
          </ChartFrame>
          <HourLabels outlook={outlook} axis={axis} />
          <SeriesChart series={WAVE_SERIES} outlook={outlook} axis={axis} hourIndex={hourIndex} />
          <SeriesChart series={SWELL_SERIES} outlook={outlook} axis={axis} hourIndex={hourIndex} />
          <SeriesChart series={WIND_SERIES} outlook={outlook} axis={axis} hourIndex={hourIndex} />
          <WindArrows outlook={outlook} axis={axis} />
          <SeriesChart series={VISIBILITY_SERIES} outlook={outlook} axis={axis} hourIndex={hourIndex} />
          <HourLabels outlook={outlook} axis={axis} />
        </View>
      </ScrubArea>
      <MurkyNote forecast={outlook.forecast} timeMs={hour.timeMs} color={palette.fair.text} />
    </Card>
  );
}

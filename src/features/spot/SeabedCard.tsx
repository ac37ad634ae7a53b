import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SHELF_PROFILES } from '../../data/shelfProfiles';
import { useI18n } from '../../i18n/I18nContext';
import { CONTOUR_DEPTHS_M, interpolateShelfProfile } from '../../lib/seabed/shelfProfile';
import type { Spot } from '../../lib/spots/spot';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ChartLabel } from '../../ui/ChartLabel';
import { useLayoutWidth } from '../../ui/useLayoutWidth';

const PLOT_HEIGHT = 120;
const MAX_DISTANCE_M = 1500;
const MAX_DEPTH_M = 60;
const DISTANCE_TICKS_M = [500, 1000];
const PLOT_STYLE = { overflow: 'hidden', borderRadius: RADIUS.control } as const;

/** A cross-section of the seabed from the shore outwards, at the same scale for every spot. */
export const SeabedCard = memo(function SeabedCard({ spot }: { spot: Spot }): ReactElement {
  const { t, formatDepth, formatDistance } = useI18n();
  const palette = usePalette();
  const { width, onLayout } = useLayoutWidth();
  const toX = (distanceM: number): number => (distanceM / MAX_DISTANCE_M) * width;
  const toY = (depthM: number): number => (depthM / MAX_DEPTH_M) * PLOT_HEIGHT;

  const { distancesM } = interpolateShelfProfile(SHELF_PROFILES, spot);
  const contours = CONTOUR_DEPTHS_M.map((depthM, index) => ({ depthM, distanceM: distancesM[index] }));
  const labelledContours = contours.filter(
    ({ depthM, distanceM }) => depthM < MAX_DEPTH_M && distanceM < 0.88 * MAX_DISTANCE_M,
  );
  const buildWaterPath = area<{ depthM: number; distanceM: number }>()
    .x(({ distanceM }) => toX(distanceM))
    .y1(({ depthM }) => toY(depthM))
    .curve(curveMonotoneX);

  function describeDepth(depthM: number, distanceM: number): string {
    return t('spot.seabed.depthAt', { depth: formatDepth(depthM), distance: formatDistance(distanceM) });
  }

  return (
    <Card title={t('spot.seabed.title')}>
      <AppText variant="label">{describeDepth(spot.depthMaxM, DISTANCE_TICKS_M[0])}</AppText>
      <View
        accessible
        role="img"
        aria-label={labelledContours
          .map(({ depthM, distanceM }) => describeDepth(depthM, distanceM))
          .join('. ')}
        onLayout={onLayout}
      >
        <View style={PLOT_STYLE}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Rect width={width} height={PLOT_HEIGHT} fill={palette.land} />
            <Path d={buildWaterPath([{ depthM: 0, distanceM: 0 }, ...contours]) ?? ''} fill={palette.sea} />
            {labelledContours.map(({ depthM, distanceM }) => (
              <G key={depthM} transform={`translate(${toX(distanceM)} ${toY(depthM)})`}>
                <Circle r={3} fill={palette.text} />
                <ChartLabel x={5} y={-4} textAnchor="start" fill={palette.text}>
                  {formatDepth(depthM)}
                </ChartLabel>
              </G>
            ))}
          </Svg>
        </View>
        <Svg width={width} height={20}>
          <ChartLabel y={16} textAnchor="start">
            {t('spot.seabed.shore')}
          </ChartLabel>
          {DISTANCE_TICKS_M.map((distanceM) => (
            <ChartLabel key={distanceM} x={toX(distanceM)} y={16}>
              {formatDistance(distanceM)}
            </ChartLabel>
          ))}
        </Svg>
      </View>
      <AppText variant="caption" isMuted>
        {t('spot.seabed.caveat')}
      </AppText>
    </Card>
  );
});

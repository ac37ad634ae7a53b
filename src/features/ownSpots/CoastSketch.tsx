import type { Position } from 'geojson';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { COASTLINE } from '../../data/coastline';
import { getZoneIndex } from '../../data/zones/zoneQueries';
import { useI18n } from '../../i18n/I18nContext';
import { getCompassPoint, normalizeBearingDeg } from '../../lib/geo/compass';
import type { Coordinates } from '../../lib/geo/coordinates';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../../lib/geo/distance';
import { METRES_PER_LONGITUDE_DEGREE } from '../../lib/geo/segment';
import { findZonesWithin } from '../../lib/zones/zoneIndex';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { useLayoutWidth } from '../../ui/useLayoutWidth';

const HEIGHT = 190;
/** Wider than any screen, which shows its middle. The origin is the spot. */
const VIEW_BOX = `-600 ${-HEIGHT / 2} 1200 ${HEIGHT}`;
const MIN_METRES_PER_POINT = 10;
/** The scale widens until the nearest shore is this close to the spot. */
const MAX_SHORE_OFFSET = 70;
const ZONE_SEARCH_RADIUS = 400;
const ARROW_PATH = 'M-3 0V-42H-11L0 -64L11 -42H3V0Z';

interface CoastLayerProps extends Coordinates {
  metresPerPoint: number;
}

const CoastLayer = memo(function CoastLayer({ lat, lon, metresPerPoint }: CoastLayerProps): ReactElement {
  const colors = MAP_PALETTES[usePalette().name];
  const proximities = findZonesWithin(getZoneIndex(), { lat, lon }, ZONE_SEARCH_RADIUS * metresPerPoint);

  function projectVertex([vertexLon, vertexLat]: Position): string {
    const x = ((vertexLon - lon) * METRES_PER_LONGITUDE_DEGREE) / metresPerPoint;
    const y = ((lat - vertexLat) * METRES_PER_LATITUDE_DEGREE) / metresPerPoint;
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  function buildPath(polygons: Position[][][]): string {
    return polygons
      .flat()
      .map((ring) => `M${ring.map(projectVertex).join('L')}Z`)
      .join('');
  }

  return (
    <>
      {proximities.map(({ zone }) => (
        <Path
          key={zone.id}
          d={buildPath(zone.polygon.coordinates)}
          fill={colors.zones[zone.type]}
          fillOpacity={zone.restriction === 'closed' ? 0.25 : 0}
          stroke={colors.zones[zone.type]}
          strokeDasharray={zone.outlineQuality === 'firm' ? undefined : '5 4'}
        />
      ))}
      <Path
        d={buildPath(COASTLINE.coordinates)}
        fill={colors.land}
        stroke={colors.shoreline}
        strokeLinejoin="round"
      />
    </>
  );
});

interface CoastSketchProps {
  position: Coordinates;
  shorePoint: Coordinates;
  bearingDeg: number;
  onBearingChange: (bearingDeg: number) => void;
}

/** The coast around a spot, north up, with an arrow that a tap turns. */
export function CoastSketch({
  position,
  shorePoint,
  bearingDeg,
  onBearingChange,
}: CoastSketchProps): ReactElement {
  const { t } = useI18n();
  const colors = MAP_PALETTES[usePalette().name];
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();
  const metresPerPoint = Math.max(
    MIN_METRES_PER_POINT,
    getDistanceM(position, shorePoint) / MAX_SHORE_OFFSET,
  );
  const label = t('ownSpots.bearing.sketch', { direction: t(`compass.long.${getCompassPoint(bearingDeg)}`) });

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const angleDeg = Math.atan2(x - width / 2, HEIGHT / 2 - y) / RADIANS_PER_DEGREE;
      onBearingChange(normalizeBearingDeg(Math.round(angleDeg)));
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.sketch}>
        <Svg width="100%" height={HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
          <CoastLayer lat={position.lat} lon={position.lon} metresPerPoint={metresPerPoint} />
          <Path
            d={ARROW_PATH}
            transform={`rotate(${bearingDeg})`}
            fill={colors.label}
            stroke={colors.labelHalo}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle r={8} fill={colors.position} stroke={colors.labelHalo} strokeWidth={3} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((palette) => ({
  sketch: {
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: MAP_PALETTES[palette.name].depthBands[1],
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useI18n } from '../../i18n/I18nContext';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { getCompassPoint } from '../../lib/geo/compass';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ChartLabel } from '../../ui/ChartLabel';

/** The southern half of the dial: a coast that faces 0°. */
const LAND_PATH = 'M-40 0Q-28 -6 -16 0T8 1T40 0A40 40 0 0 1 -40 0Z';
/** Points south: a wind from 0°. */
const ARROW_PATH = 'M-2.5 -28H2.5V10H10L0 29L-10 10H-2.5Z';

interface WindDialCardProps {
  hour: ForecastHour;
  coastBearingDeg: number;
}

/** The wind against this stretch of coast, north up. */
export function WindDialCard({ hour, coastBearingDeg }: WindDialCardProps): ReactElement | null {
  const { t, formatWindSpeed } = useI18n();
  const palette = usePalette();
  const { windClass, windDirDeg, windSpeedKmh } = hour;
  if (windClass === null || windDirDeg === null || windSpeedKmh === null) return null;

  return (
    <Card accessible style={styles.card}>
      <Svg width={84} height={98} viewBox="-42 -56 84 98">
        <ChartLabel y={-45}>{t('compass.short.n')}</ChartLabel>
        <Circle r={40} fill={palette.sea} />
        <Path d={LAND_PATH} fill={palette.land} transform={`rotate(${coastBearingDeg})`} />
        <G transform={`rotate(${windDirDeg})`}>
          <Path
            d={ARROW_PATH}
            fill={palette.text}
            stroke={palette.surface}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      <View style={styles.text}>
        <AppText variant="overline" isMuted>
          {t('spot.coastFaces', { direction: t(`compass.long.${getCompassPoint(coastBearingDeg)}`) })}
        </AppText>
        <AppText variant="heading">{`${t(`conditions.windClass.${windClass}`)} ${formatWindSpeed(windSpeedKmh)}`}</AppText>
        <AppText variant="caption" isMuted>
          {t(`spot.windEffect.${windClass}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});

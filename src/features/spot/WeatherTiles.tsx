import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Localizer } from '../../i18n/localizer';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { suggestWetsuit } from '../../lib/conditions/wetsuit';
import { getCompassPoint } from '../../lib/geo/compass';
import { convertCurrentSpeed, convertTemperature } from '../../lib/units/quantity';
import { SPACING } from '../../theme/tokens';
import { StatTile } from './StatTile';

interface WeatherTilesProps {
  hour: ForecastHour;
  dayHours: readonly ForecastHour[];
}

function findDayMax(hours: readonly ForecastHour[], field: 'uvIndex' | 'airTempC'): number | null {
  const values = hours.map((hour) => hour[field]).filter((value) => value !== null);
  return values.length > 0 ? Math.max(...values) : null;
}

function describeWetsuit({ t, formatNumber }: Localizer, seaTempC: number): string {
  const { minMm, maxMm } = suggestWetsuit(seaTempC);
  const minimum = formatNumber(minMm, Number.isInteger(minMm) ? 0 : 1);
  return t('spot.wetsuit', { thickness: maxMm === null ? `${minimum} mm+` : `${minimum}–${maxMm} mm` });
}

export function WeatherTiles({ hour, dayHours }: WeatherTilesProps): ReactElement {
  const localizer = useI18n();
  const { t, units, windUnit, formatNumber, formatTemperature } = localizer;
  const { seaTempC, airTempC, currentSpeedKmh, currentDirDeg, uvIndex } = hour;
  const maxUvIndex = findDayMax(dayHours, 'uvIndex');
  const maxAirTempC = findDayMax(dayHours, 'airTempC');

  return (
    <View style={styles.grid}>
      <StatTile
        icon="thermometer-water"
        title={t('spot.sea')}
        quantity={seaTempC === null ? null : convertTemperature(seaTempC, units)}
        caption={seaTempC === null ? null : describeWetsuit(localizer, seaTempC)}
      />
      <StatTile
        icon="swap-horizontal"
        title={t('spot.current')}
        quantity={currentSpeedKmh === null ? null : convertCurrentSpeed(currentSpeedKmh, windUnit)}
        caption={
          currentDirDeg === null
            ? null
            : t('spot.currentTowards', { direction: t(`compass.short.${getCompassPoint(currentDirDeg)}`) })
        }
      />
      <StatTile
        icon="white-balance-sunny"
        title={t('spot.uv')}
        quantity={uvIndex === null ? null : { value: uvIndex, unit: '', decimalCount: 0 }}
        caption={maxUvIndex === null ? null : t('spot.dayMax', { value: formatNumber(maxUvIndex) })}
      />
      <StatTile
        icon="thermometer"
        title={t('spot.air')}
        quantity={airTempC === null ? null : convertTemperature(airTempC, units)}
        caption={maxAirTempC === null ? null : t('spot.dayMax', { value: formatTemperature(maxAirTempC) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });

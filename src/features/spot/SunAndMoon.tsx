import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { computeAstroDay, getMoonPhaseName } from '../../lib/astronomy/astroDay';
import type { Spot } from '../../lib/spots/spot';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { MoonDisc } from './MoonDisc';
import { SunArc } from './SunArc';

function EventTime({ label, timeMs }: { label: string; timeMs: number | null }): ReactElement {
  const { t } = useI18n();
  const time = timeMs === null ? t('spot.noEvent') : formatClockTime(timeMs);
  return (
    <View accessible aria-label={`${label} ${time}`} style={styles.event}>
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <AppText variant="label">{time}</AppText>
    </View>
  );
}

export function SunAndMoon({ spot, dayStartMs }: { spot: Spot; dayStartMs: number }): ReactElement {
  const { t } = useI18n();
  const astroDay = useMemo(() => computeAstroDay(spot, dayStartMs), [spot, dayStartMs]);
  return (
    <View style={styles.row}>
      <Card title={t('spot.sun')} style={styles.card}>
        <SunArc sunriseMs={astroDay.sunriseMs} sunsetMs={astroDay.sunsetMs} />
        <View>
          <EventTime label={t('spot.sunrise')} timeMs={astroDay.sunriseMs} />
          <EventTime label={t('spot.sunset')} timeMs={astroDay.sunsetMs} />
        </View>
      </Card>
      <Card title={t(`spot.moonPhase.${getMoonPhaseName(astroDay.moonPhase)}`)} style={styles.card}>
        <MoonDisc illumination={astroDay.moonIllumination} isWaxing={astroDay.moonPhase < 0.5} />
        <View>
          <EventTime label={t('spot.moonrise')} timeMs={astroDay.moonriseMs} />
          <EventTime label={t('spot.moonset')} timeMs={astroDay.moonsetMs} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, justifyContent: 'space-between' },
  event: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});

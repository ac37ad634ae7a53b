import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { computeScoreBreakdown } from '../../lib/conditions/diveScore';
import type { ScoredHour } from '../../lib/conditions/forecastHour';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';

/** The largest penalty that one factor can have. */
const FULL_BAR_POINTS = 35;

export function ScoreBreakdownCard({ hour }: { hour: ScoredHour }): ReactElement {
  const { t } = useI18n();
  return (
    <Card title={t('spot.pointsLost', { time: formatClockTime(hour.timeMs) })}>
      {computeScoreBreakdown(hour).map(({ factor, points }) => (
        <View key={factor} accessible style={styles.row}>
          <AppText style={styles.factor}>{t(`spot.factor.${factor}`)}</AppText>
          <View style={styles.bar}>
            <ProgressBar height={8} fraction={points / FULL_BAR_POINTS} />
          </View>
          <AppText variant="label" style={styles.points}>
            {points === 0 ? 0 : `−${points}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  factor: { minWidth: 92 },
  bar: { flex: 1 },
  points: { minWidth: 36, textAlign: 'right' },
});

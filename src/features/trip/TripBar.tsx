import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { isTripOverdue } from '../../lib/trip/trip';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useTripProblems } from './useTripProblems';

const MAX_TEXT_SCALE = 1.3;

/** Ending is on the Trip screen: beside the tabs, a wet finger would switch the warnings off by accident. */
export function TripBar(): ReactElement | null {
  const { t, nameLanguage } = useI18n();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const stores = useStores();
  const trip = useStore(stores.trip, (state) => state.trip);
  const isOverdue = useStore(stores.device, ({ nowMs }) => trip !== null && isTripOverdue(trip, nowMs));
  const hasProblem = useTripProblems().length > 0;
  if (!trip) return null;

  const needsAttention = isOverdue || hasProblem;
  const { solid, onSolid } = palette[needsAttention ? 'fair' : 'accent'];
  const title = `${t(hasProblem ? 'trip.problems.summary' : 'trip.running')} · ${trip.spotName[nameLanguage]}`;
  const detail = t(isOverdue ? 'trip.overdueSince' : 'trip.dueBackAt', {
    time: formatClockTime(trip.dueBackAtMs),
  });

  return (
    <Touchable
      aria-label={`${title}. ${detail}`}
      accessibilityHint={t('trip.open')}
      onPress={() => navigation.navigate('Trip', { spotId: trip.spotId })}
      style={[styles.bar, { backgroundColor: solid }]}
    >
      <Icon name={needsAttention ? 'alert-outline' : 'diving-snorkel'} color={onSolid} />
      <View style={styles.text}>
        <AppText
          variant="caption"
          face="bold"
          color={onSolid}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={onSolid} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color={onSolid} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getLegalStartMs, type DayOutlook } from '../../lib/conditions/dayOutlook';
import { findHeadlineHour } from '../../lib/conditions/headlineHour';
import { getVerdict } from '../../lib/conditions/verdict';
import { isWithinLegalHours } from '../../lib/rules/legalHours';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { isRecommendable, type SpotRestriction } from '../../lib/spots/spotRestriction';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { HeroSurface } from '../../ui/HeroSurface';
import { describeConditions } from '../conditions/describeConditions';
import { describeLegalHours } from '../conditions/describeLegalHours';
import { HazardBadges } from '../conditions/HazardBadges';
import { MISSING_VALUE } from '../conditions/scoreAppearance';
import { RestrictionBadge } from '../conditions/RestrictionBadge';
import { VerdictBadge } from './VerdictBadge';

interface SpotHeroProps {
  outlook: DayOutlook;
  restriction: SpotRestriction;
}

export function SpotHero({ outlook, restriction }: SpotHeroProps): ReactElement {
  const localizer = useI18n();
  const { t } = localizer;
  const { onHero, onHeroMuted } = usePalette();
  const nowMs = useNowMs();
  const isToday = outlook.dayStartMs <= nowMs;
  const hour = findHeadlineHour(outlook, nowMs);
  const verdict = hour
    ? getVerdict(hour, !isToday || isWithinLegalHours(outlook.legalHours, nowMs))
    : 'no_data';

  return (
    <HeroSurface isBelowHeader style={styles.hero}>
      <AppText
        variant="display"
        color={onHero}
        aria-label={hour ? t('conditions.score', { score: hour.score }) : t('conditions.noScore')}
      >
        {hour?.score ?? MISSING_VALUE}
      </AppText>
      <View style={styles.text}>
        <BadgeRow>
          {!isRecommendable(restriction) && <RestrictionBadge restriction={restriction} />}
          {isRecommendable(restriction) && hour && (
            <VerdictBadge
              verdict={verdict}
              timeLabel={
                isToday
                  ? t('spot.now')
                  : t('spot.atTime', { time: formatClockTime(getLegalStartMs(outlook, hour)) })
              }
            />
          )}
          {!hour && <Badge label={t('conditions.verdict.no_data')} />}
          {hour && verdict === 'hazardous' && <HazardBadges isCompact hour={hour} />}
        </BadgeRow>
        {hour && <AppText color={onHero}>{describeConditions(localizer, hour)}</AppText>}
        <AppText variant="caption" color={onHeroMuted}>
          {describeLegalHours(localizer, outlook.legalHours, restriction)}
        </AppText>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xs },
});

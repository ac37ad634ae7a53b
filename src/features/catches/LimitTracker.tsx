import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { computeCatchLimit, computeDailyLimit } from '../../lib/catches/dailyLimit';
import { getDayKey } from '../../lib/time/cyprusTime';
import { convertWeight } from '../../lib/units/quantity';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { getLimitAppearance } from './catchAppearance';
import { getSpeciesName } from './catchLabels';
import { LimitBar } from './LimitBar';
import { RollingLimitNotice } from './RollingLimitNotice';

/** The daily limit for a catch made at `timeMs`, or else the limit now. */
export function LimitTracker({ timeMs }: { timeMs?: number }): ReactElement {
  const i18n = useI18n();
  const { t, formatWeight } = i18n;
  const palette = usePalette();
  const nowMs = useNowMs();
  const { catches, unreadablePages } = useStore(useStores().catchLog);
  const computeLimit = timeMs === undefined ? computeDailyLimit : computeCatchLimit;
  const limit = computeLimit(catches, unreadablePages, timeMs ?? nowMs, RULE_PARAMS);
  const { status, countedGrams, limitGrams, remainingGrams, totalGrams, catchCount, exemptCatches } =
    limit.day;

  const isToday = timeMs === undefined || getDayKey(timeMs) === getDayKey(nowMs);
  const counted = convertWeight(countedGrams, i18n.units);
  const figureColor = status === 'exceeded' ? palette.poor.text : undefined;
  const exemptFish = exemptCatches
    .map((record) => `${getSpeciesName(record.speciesId, i18n)}, ${formatWeight(record.weightGrams)}`)
    .join(' · ');

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="overline" role="heading" isMuted>
          {isToday
            ? t('log.limit.title')
            : t('log.limit.titleOnDate', { date: i18n.formatShortDate(timeMs) })}
        </AppText>
        <Badge
          {...getLimitAppearance(limit)}
          isSolid={status === 'exceeded'}
          label={t(`log.limit.status.${status}`)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('log.limit.counted', {
          counted: formatWeight(countedGrams),
          limit: formatWeight(limitGrams),
        })}
        style={styles.figure}
      >
        <AppText variant="figure" color={figureColor}>
          {i18n.formatNumber(counted.value, counted.decimalCount)}
        </AppText>
        <AppText variant="heading" face="semibold" isMuted>{`/ ${formatWeight(limitGrams)}`}</AppText>
      </View>
      <LimitBar usage={limit.day} />
      <View>
        <View style={styles.row}>
          <AppText variant="caption" face="semibold">
            {catchCount === 0
              ? t(status === 'unknown' ? 'log.limit.noReadableFish' : 'log.limit.noFish')
              : t('log.limit.total', {
                  fish: t('log.fishCount', { count: catchCount }),
                  weight: formatWeight(totalGrams),
                })}
          </AppText>
          {status !== 'unknown' && (
            <AppText variant="caption" face="bold" color={figureColor}>
              {t(status === 'exceeded' ? 'log.limit.over' : 'log.limit.left', {
                weight: formatWeight(Math.abs(remainingGrams)),
              })}
            </AppText>
          )}
        </View>
        <AppText variant="caption" isMuted>
          {catchCount === 0 ? t('log.limit.rule') : t('log.limit.exempt', { fish: exemptFish })}
        </AppText>
      </View>
      <RollingLimitNotice limit={limit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
});

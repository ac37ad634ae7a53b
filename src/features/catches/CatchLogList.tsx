import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { selectDayCatches } from '../../lib/catches/catchList';
import { getSpotName } from '../../lib/catches/catchLocation';
import { computeLimitUsage } from '../../lib/catches/dailyLimit';
import { MAIN_ACTION_HEIGHT, SPACING } from '../../theme/tokens';
import { ListCardSegment } from '../../ui/ListCardSegment';
import { CatchRow } from './CatchRow';
import { DayHeader } from './DayHeader';

/** Catches by day. Days are derived for the visible rows only, so a save does not regroup the whole log. */
export function CatchLogList({ header }: { header: ReactElement }): ReactElement {
  const { nameLanguage } = useI18n();
  const catches = useStore(useStores().catchLog, (state) => state.catches);
  const spots = useSpots();
  const list = useRef<FlashListRef<Catch>>(null);
  useScrollToTop(list);

  function renderCatch({ item: record }: ListRenderItemInfo<Catch>): ReactElement {
    const dayCatches = selectDayCatches(catches, record.caughtAtMs);
    const usage = computeLimitUsage(dayCatches, RULE_PARAMS);
    const isFirst = record === dayCatches[0];
    return (
      <>
        {isFirst && <DayHeader timeMs={record.caughtAtMs} usage={usage} />}
        <ListCardSegment isFirst={isFirst} isLast={record === dayCatches.at(-1)}>
          <CatchRow
            record={record}
            spotName={getSpotName(record, spots, nameLanguage)}
            isExtraFish={usage.countedGrams > 0 && usage.exemptCatches.includes(record)}
          />
        </ListCardSegment>
      </>
    );
  }

  return (
    <FlashList
      ref={list}
      data={catches}
      renderItem={renderCatch}
      keyExtractor={(record) => record.id}
      ListHeaderComponent={header}
      // The default would scroll the tracker out of view when a catch is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: MAIN_ACTION_HEIGHT + SPACING.xxl + SPACING.sm,
  },
});

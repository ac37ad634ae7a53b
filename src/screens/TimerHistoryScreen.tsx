import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryOverview } from '../features/timer/HistoryOverview';
import { SessionRow } from '../features/timer/SessionRow';
import { useBreathHistory } from '../features/timer/useBreathHistory';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListCardSegment } from '../ui/ListCardSegment';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SkeletonList } from '../ui/SkeletonList';
import { StackHeader } from '../ui/StackHeader';

export function TimerHistoryScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { history, deleteSession } = useBreathHistory();
  const sessions = history?.sessions ?? [];

  return (
    <Screen>
      <StackHeader title={t('timer.history.title')} />
      <FlashList
        data={sessions}
        keyExtractor={(session) => session.id}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl }}
        ListHeaderComponent={
          <View style={styles.header}>
            {!history && <SkeletonList rowCount={4} />}
            {history?.isComplete === false && (
              <Notice tone="fair" title={t('timer.history.incomplete')} body={t('common.readFailed')} />
            )}
            {sessions.length > 0 && <HistoryOverview sessions={sessions} />}
            {history?.isComplete && sessions.length === 0 && (
              <EmptyState
                icon="chart-bar"
                title={t('timer.history.emptyTitle')}
                body={t('timer.history.emptyBody')}
              >
                <Button
                  isCompact
                  label={t('timer.history.chooseTable')}
                  onPress={() => navigation.goBack()}
                />
              </EmptyState>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === sessions.length - 1}>
            <SessionRow session={item} onDelete={deleteSession} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

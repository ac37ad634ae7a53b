import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AddCatchButton } from '../features/catches/AddCatchButton';
import { CatchLogList } from '../features/catches/CatchLogList';
import { CatchLogLoader } from '../features/catches/CatchLogLoader';
import { EmptyLog } from '../features/catches/EmptyLog';
import { ExportSheet } from '../features/catches/ExportSheet';
import { LimitTracker } from '../features/catches/LimitTracker';
import { UnreadableNotice } from '../features/catches/UnreadableNotice';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNowMs } from '../hooks/useNowMs';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { ColumnRow } from '../ui/ColumnRow';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function LogScreen(): ReactElement {
  const { t, formatLongDate } = useI18n();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const { catchLog } = useStores();
  const hasCatches = useStore(catchLog, (state) => state.catches.length > 0);
  const isComplete = useStore(catchLog, (state) => state.unreadablePages.length === 0);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const listHeader = (
    <View style={styles.listHeader}>
      {!hasCatches && isComplete && <EmptyLog />}
      <LimitTracker />
      <UnreadableNotice />
      <ColumnRow>
        <Button
          isCompact
          variant="secondary"
          icon="card-account-details-outline"
          label={t('inspection.shortTitle')}
          onPress={() => navigation.navigate('Inspection')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="chart-bar"
          label={t('log.summary.title')}
          onPress={() => navigation.navigate('LogSummary')}
        />
      </ColumnRow>
    </View>
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Log')}
        subtitle={formatLongDate(nowMs)}
        actions={
          hasCatches && (
            <IconButton
              icon="export-variant"
              label={t('log.export.title')}
              onPress={() => setIsExportOpen(true)}
            />
          )
        }
      />
      <CatchLogLoader>
        <CatchLogList header={listHeader} />
        <AddCatchButton />
      </CatchLogLoader>
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md } });

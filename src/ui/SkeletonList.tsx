import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../i18n/I18nContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={52} height={52} radius={RADIUS.control} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});

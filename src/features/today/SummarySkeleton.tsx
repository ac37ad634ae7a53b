import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';

/** The size and layout of `BestWindowCard`. */
export function SummarySkeleton(): ReactElement {
  const { t } = useI18n();
  return (
    <Card accessible aria-busy aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.lines}>
        <Skeleton width="55%" height={12} />
        <Skeleton width="75%" height={22} />
        <Skeleton width="40%" height={16} />
        <Skeleton width="90%" height={16} />
      </View>
      <Skeleton width={60} height={52} radius={RADIUS.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', height: 150 },
  lines: { flex: 1, gap: SPACING.md },
});

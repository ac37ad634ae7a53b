import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Spot } from '../../lib/spots/spot';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { useRefreshForecasts } from './useRefreshForecasts';

interface NoForecastCardProps {
  /** The spots that the button refreshes. */
  spots: readonly Spot[];
  hasExpired: boolean;
}

export function NoForecastCard({ spots, hasExpired }: NoForecastCardProps): ReactElement {
  const { t } = useI18n();
  const refreshForecasts = useRefreshForecasts(spots);
  const isRefreshing = useStore(useStores().forecast, (state) => state.progress !== null);
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon="cloud-off-outline" tone="neutral" size={52} />
        <View style={styles.text}>
          <AppText variant="heading">{t('conditions.missing.title')}</AppText>
          <AppText variant="caption" isMuted>
            {t(hasExpired ? 'conditions.missing.expired' : 'conditions.missing.empty')}
          </AppText>
        </View>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={refreshForecasts}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  message: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});

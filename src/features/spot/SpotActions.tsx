import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/ScreenFooter';

export function SpotActions({ spotId }: { spotId: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('spot.openOnMap')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { spotId } })}
          style={styles.button}
        />
        <Button
          label={t('trip.start')}
          onPress={() => navigation.navigate('Trip', { spotId })}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});

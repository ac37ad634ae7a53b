import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { isGpsAlert } from '../../lib/zones/gpsAlert';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { GpsCheckMessage } from './GpsCheckMessage';

/** A red state, in flow below the header of every screen. Dismissing hides it until the next alert. */
export function GpsAlertBar(): ReactElement | null {
  const { t } = useI18n();
  const { poor } = usePalette();
  const { gpsCheck } = useStores();
  const alert = useStore(gpsCheck, ({ check, isAlertDismissed }) =>
    isGpsAlert(check) && !isAlertDismissed ? check : null,
  );
  if (!alert) return null;

  return (
    <View role="alert" style={[styles.bar, { backgroundColor: poor.solid }]}>
      <View style={styles.message}>
        <GpsCheckMessage check={alert} color={poor.onSolid} />
      </View>
      <IconButton
        isPlain
        icon="close"
        label={t('gps.dismiss')}
        color={poor.onSolid}
        onPress={() => gpsCheck.getState().dismissAlert()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, marginRight: -SPACING.md },
});

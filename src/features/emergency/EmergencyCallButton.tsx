import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTACTS } from '../../data/contacts';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { CallTouchable } from './CallTouchable';

const [{ phone: EMERGENCY_NUMBER }] = CONTACTS.emergency;

export function EmergencyCallButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useI18n();
  const { solid, onSolid } = usePalette().poor;
  const label = t('emergency.call', { name: EMERGENCY_NUMBER });
  return (
    <CallTouchable
      phone={EMERGENCY_NUMBER}
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: solid }]}
    >
      <Icon name="phone" size={isCompact ? 24 : 40} color={onSolid} />
      <View style={styles.text}>
        <AppText variant={isCompact ? 'heading' : 'title'} color={onSolid}>
          {label}
        </AppText>
        {!isCompact && <AppText color={onSolid}>{t('emergency.services')}</AppText>}
      </View>
    </CallTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  compact: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});

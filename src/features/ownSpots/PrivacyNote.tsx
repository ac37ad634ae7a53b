import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

export function PrivacyNote(): ReactElement {
  const { t } = useI18n();
  const { textMuted } = usePalette();
  return (
    <View style={styles.note}>
      <Icon name="lock-outline" size={18} color={textMuted} />
      <AppText variant="caption" isMuted style={styles.text}>
        {t('ownSpots.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useI18n } from '../i18n/I18nContext';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SosButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.sos')}
      accessibilityHint={t('common.sosHint')}
      onPress={() => navigation.navigate('Emergency')}
      style={[styles.button, style]}
    >
      <AppText variant="label" face="bold" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t('common.sos')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.poor.soft,
  },
  label: { color: palette.poor.text },
}));

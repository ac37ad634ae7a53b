import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { FLOATING_SHADOW, MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const BUTTON_SIZE = MAIN_ACTION_HEIGHT + SPACING.sm;

export function AddCatchButton(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('log.add')}
      onPress={() => navigation.navigate('CatchForm')}
      style={styles.button}
    >
      <Icon name="plus" size={32} color={palette.accent.onSolid} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.accent.solid,
  },
}));

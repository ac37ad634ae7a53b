import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n/I18nContext';
import type { Toast } from '../../store/toastStore';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import {
  FLOATING_SHADOW,
  MAIN_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  TRANSITION_MS,
} from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + MAIN_ACTION_HEIGHT + SPACING.xxl;
const ICONS = { info: 'information-outline', success: 'check-circle', error: 'alert-circle' } as const;

export function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const { onInverse } = usePalette();
  const styles = useStyles();
  const { message, kind = 'info', action } = toast;
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon name={ICONS[kind]} size={20} color={onInverse} />
      <AppText role="alert" variant="caption" face="semibold" color={onInverse} style={styles.message}>
        {message}
      </AppText>
      {action ? (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color={onInverse} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      ) : (
        <IconButton isPlain icon="close" label={t('common.close')} color={onInverse} onPress={onDismiss} />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    ...FLOATING_SHADOW,
    marginHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.onInverse,
    backgroundColor: palette.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));

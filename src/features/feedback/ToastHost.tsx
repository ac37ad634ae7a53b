import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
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

const SHORT_DURATION_MS = 5000;
const LONG_DURATION_MS = 10_000;
/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + MAIN_ACTION_HEIGHT + SPACING.xxl;
const ICONS = { info: 'information-outline', success: 'check-circle', error: 'alert-circle' } as const;

export function ToastHost(): ReactElement | null {
  const { t } = useI18n();
  const { toast, dismissToast } = useStore(useStores().toast);
  const insets = useSafeAreaInsets();
  const { onInverse } = usePalette();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      dismissToast,
      toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, kind = 'info', action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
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
        <IconButton isPlain icon="close" label={t('common.close')} color={onInverse} onPress={dismissToast} />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../i18n/I18nContext';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING, TRANSITION_MS } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenScroll } from './ScreenScroll';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fills the screen, and leaves scrolling and padding to `children`. For a list. */
  isFullHeight?: boolean;
}

/** A modal bottom sheet that is open while it is mounted. The Android back button closes it. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_MS)}
          style={[styles.sheet, isFullHeight && styles.fullHeight]}
        >
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? children : <ScreenScroll alwaysBounceVertical={false}>{children}</ScreenScroll>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.background,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
}));

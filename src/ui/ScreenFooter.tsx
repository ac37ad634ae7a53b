import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';

/** Holds a stack screen's main action below its scrolling body and above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>{children}</View>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));

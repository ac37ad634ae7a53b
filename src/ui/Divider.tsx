import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStylesHook((palette) => ({
  line: { height: 1, backgroundColor: palette.border },
  inset: { marginHorizontal: SPACING.lg },
}));

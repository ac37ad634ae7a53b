import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

const LINE_WIDTH = 1.5;

interface MinimumSizeBarProps {
  label: string;
  /** The fraction of the parent's width to span. */
  widthRatio: number;
}

export function MinimumSizeBar({ label, widthRatio }: MinimumSizeBarProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { width: `${widthRatio * 100}%` }]}>
      <View style={styles.tick} />
      <View style={styles.line} />
      <AppText variant="label" face="bold" color={palette.onPlate} isCentered style={styles.label}>
        {label}
      </AppText>
      <View style={styles.line} />
      <View style={styles.tick} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  tick: { width: LINE_WIDTH, height: SPACING.lg, backgroundColor: palette.onPlate },
  line: { flex: 1, height: LINE_WIDTH, backgroundColor: palette.onPlate },
  label: { flexShrink: 1, paddingHorizontal: SPACING.sm },
}));

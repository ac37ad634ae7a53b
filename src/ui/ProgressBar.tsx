import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, tone = 'accent', height = 6 }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: palette.neutral.soft }]}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: palette[tone].solid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});

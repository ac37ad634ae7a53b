import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';

interface RoundProgressProps {
  roundCount: number;
  currentIndex: number;
}

/** Decorative: the text above the countdown states the round. */
export function RoundProgress({ roundCount, currentIndex }: RoundProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: roundCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && styles.completed,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  segment: {
    flex: 1,
    maxWidth: 56,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.neutral.soft,
  },
  completed: { backgroundColor: palette.accent.solid },
  current: { backgroundColor: palette.text },
}));

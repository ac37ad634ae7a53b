import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../theme/createStylesHook';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';

const DOT_SIZE = 12;

interface ChartFrameProps extends PropsWithChildren {
  title: string;
  /** The value at the cursor. */
  reading: string;
  /** Describes the whole day to screen readers. */
  summary: string;
  cursorX: number;
  /** Without it the cursor has no dot. */
  cursorY?: number;
}

/** A chart's title, reading and cursor. The plot in `children` is memoised, so scrubbing does not redraw it. */
export function ChartFrame({
  title,
  reading,
  summary,
  cursorX,
  cursorY,
  children,
}: ChartFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${title}: ${reading}. ${summary}`} style={styles.frame}>
      <View style={styles.heading}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" face="semibold">
          {reading}
        </AppText>
      </View>
      <View>
        {children}
        <View style={[styles.cursor, { left: cursorX - 1 }]} />
        {cursorY !== undefined && (
          <View style={[styles.dot, { left: cursorX - DOT_SIZE / 2, top: cursorY - DOT_SIZE / 2 }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { marginTop: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cursor: {
    position: 'absolute',
    top: 4,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: palette.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent.solid,
  },
}));

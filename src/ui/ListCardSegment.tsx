import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS } from '../theme/tokens';
import { Divider } from './Divider';

interface ListCardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  testID?: string;
}

/** Wraps one row of a virtualised list, so that consecutive rows form a card. */
export function ListCardSegment({ isFirst, isLast, testID, children }: ListCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  segment: {
    overflow: 'hidden',
    // Android hides the children of a clipped view when one of its border widths becomes undefined.
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));

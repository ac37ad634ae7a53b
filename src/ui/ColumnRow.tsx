import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/tokens';

const MIN_COLUMN_WIDTH = 120;

/** Columns of equal width, which stack when large text needs the room. */
export function ColumnRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });

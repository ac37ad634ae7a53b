import { createContext, useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

/** An app-wide alert that every header shows below its title. */
export const HeaderAlertContext = createContext<ReactNode>(null);

/** The frame that `TabHeader` and `StackHeader` share. */
export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const alert = useContext(HeaderAlertContext);
  return (
    <View style={{ paddingTop: Math.max(insets.top, SPACING.sm) }}>
      <View style={styles.row}>{children}</View>
      {alert}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  body?: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** `children` holds the action to take next, if there is one. */
export function EmptyState({ title, body, icon, illustration, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} size={72} />}
      <View style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText isMuted isCentered>
            {body}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.sm, alignSelf: 'stretch' },
});

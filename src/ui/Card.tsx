import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="overline" role="heading" isMuted>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  invasive: 'information-outline',
  good: 'check-circle',
  fair: 'alert-outline',
  poor: 'alert',
};

interface NoticeProps extends PropsWithChildren {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline status message. `children` holds an action, if there is one. */
export function Notice({ title, body, tone = 'neutral', icon, children }: NoticeProps): ReactElement {
  const colors = usePalette()[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.soft }]}>
      <View style={styles.message}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={22} color={colors.text} />
        <View style={styles.text}>
          <AppText variant="label" color={colors.text}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="caption" color={colors.text}>
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

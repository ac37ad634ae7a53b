import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown while there is no error. */
  hint?: string;
  error?: string;
}

/** The label, hint and error around a form control. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactElement {
  const palette = usePalette();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="caption" face="semibold" isMuted>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" role="alert" color={palette.poor.text}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import type { FontFace } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: string;
  face?: FontFace;
}

/** A caption with a small icon before it. */
export function IconText({ icon, text, color, face }: IconTextProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color ?? palette.textMuted} />
      <AppText variant="caption" face={face} color={color ?? palette.textMuted} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, text: { flexShrink: 1 } });

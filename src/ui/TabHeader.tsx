import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { SosButton } from './SosButton';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View style={styles.text}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
      <SosButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingLeft: SPACING.xs } });

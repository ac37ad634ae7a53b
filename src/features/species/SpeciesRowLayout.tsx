import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface SpeciesRowLayoutProps extends PropsWithChildren {
  speciesId: string;
  title: string;
  subtitle: string;
}

export function SpeciesRowLayout({
  speciesId,
  title,
  subtitle,
  children,
}: SpeciesRowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <SpeciesThumbnail speciesId={speciesId} />
      <View style={styles.content}>
        <View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
});

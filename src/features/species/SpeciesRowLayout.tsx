import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SpeciesThumbnail } from './SpeciesThumbnail';

/** Fits the longest word of a name at the default text size. With less room, the text wraps below the image. */
const MIN_TEXT_WIDTH = 140;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <SpeciesThumbnail speciesId={speciesId} />
      <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});

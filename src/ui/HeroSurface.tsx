import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

interface HeroSurfaceProps extends ViewProps {
  /** As the first child of a `ScreenScroll`, continues a header of the gradient's first colour. */
  isBelowHeader?: boolean;
}

/** The sea-blue panel that carries a screen's main answer. Its text uses `onHero` and `onHeroMuted`. */
export function HeroSurface({
  isBelowHeader,
  style,
  children,
  ...viewProps
}: HeroSurfaceProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={palette.heroGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: isBelowHeader ? 0.2 : 0.7, y: 1 }}
      style={[styles.surface, isBelowHeader && styles.belowHeader, style]}
      {...viewProps}
    >
      <View aria-hidden style={styles.waves}>
        <Svg width="100%" height="100%" viewBox="0 0 360 64" preserveAspectRatio="none">
          <Path d="M0 24C60 2 110 40 180 24S300 -4 360 10V64H0Z" fill={palette.onHero} opacity={0.06} />
          <Path d="M0 46C70 26 120 58 200 44S310 24 360 36V64H0Z" fill={palette.onHero} opacity={0.06} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', borderRadius: RADIUS.card },
  belowHeader: {
    marginTop: -SPACING.xs,
    marginHorizontal: -SPACING.lg,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 64, pointerEvents: 'none' },
});

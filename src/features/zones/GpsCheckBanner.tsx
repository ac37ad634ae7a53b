import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { GPS_CHECK_LEVELS, type GpsCheckLevel } from '../../lib/zones/gpsCheck';
import { createStylesHook } from '../../theme/createStylesHook';
import type { Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { GpsCheckMessage } from './GpsCheckMessage';
import { LocationAccessButton } from './LocationAccessButton';
import { useGpsCheck } from './useGpsCheck';

function getLevelColors(palette: Palette, level: GpsCheckLevel): { background: string; content: string } {
  switch (level) {
    case 'neutral':
      return { background: palette.surface, content: palette.text };
    case 'green':
      return { background: palette.good.soft, content: palette.good.text };
    case 'amber':
      return { background: palette.fair.soft, content: palette.fair.text };
    case 'red':
      return { background: palette.poor.solid, content: palette.poor.onSolid };
  }
}

/** The Map's verdict on the current position. It runs the check while its screen is focused. */
export function GpsCheckBanner(): ReactElement {
  useGpsCheck(useIsFocused());
  const check = useStore(useStores().gpsCheck, (state) => state.check);
  const styles = useStyles();
  const colors = getLevelColors(usePalette(), GPS_CHECK_LEVELS[check.state]);

  return (
    <View testID="gps-check-banner" style={[styles.banner, { backgroundColor: colors.background }]}>
      <GpsCheckMessage check={check} color={colors.content} />
      <LocationAccessButton style={styles.action} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: palette.border, ...FLOATING_SHADOW },
  action: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
}));

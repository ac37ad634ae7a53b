import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ForecastHour } from '../../lib/conditions/forecastHour';
import { findDiveHazards } from '../../lib/conditions/hazards';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { getScoreTone, MISSING_VALUE } from './scoreAppearance';

interface ScoreBadgeProps {
  hour: ForecastHour | null;
  size?: 'large' | 'small';
  isSoft?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The score in its band's colour, with a warning mark when the hour has a hazard. */
export function ScoreBadge({ hour, size = 'large', isSoft, style }: ScoreBadgeProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const score = hour?.score ?? null;
  const colors = palette[getScoreTone(score)];
  const isSolid = score !== null && !isSoft;

  return (
    <View
      style={[styles.badge, styles[size], { backgroundColor: isSolid ? colors.solid : colors.soft }, style]}
    >
      <AppText
        variant={size === 'large' ? 'heading' : 'label'}
        face="bold"
        maxFontSizeMultiplier={1.2}
        color={isSolid ? colors.onSolid : colors.text}
      >
        {score ?? MISSING_VALUE}
      </AppText>
      {hour && findDiveHazards(hour).length > 0 && (
        <View style={styles.warningMark}>
          <Icon name="alert" size={size === 'large' ? 13 : 9} color={palette.poor.onSolid} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: { alignItems: 'center', justifyContent: 'center' },
  large: { width: 52, height: 52, borderRadius: 14 },
  small: { width: 38, height: 30, borderRadius: 10 },
  warningMark: {
    position: 'absolute',
    top: -6,
    right: -5,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.surface,
    backgroundColor: palette.poor.solid,
  },
}));

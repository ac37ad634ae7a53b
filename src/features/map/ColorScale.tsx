import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

interface ColorScaleProps {
  title: string;
  /** At least two, evenly spaced. */
  stops: readonly { color: string; label: string }[];
}

export function ColorScale({ title, stops }: ColorScaleProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const [firstColor, secondColor, ...otherColors] = stops.map(({ color }) => color);
  const summary = t('map.legend.range', { title, min: stops[0].label, max: stops[stops.length - 1].label });

  return (
    <View accessible role="img" aria-label={summary}>
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.gradient}
      />
      <View style={styles.labels}>
        {stops.map(({ label }) => (
          <AppText key={label} variant="small" face="regular" isMuted maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  gradient: { height: 12, borderRadius: RADIUS.badge, borderWidth: 1, borderColor: palette.border },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
}));

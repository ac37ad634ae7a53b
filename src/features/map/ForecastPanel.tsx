import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { HourSlider } from './HourSlider';
import { TOGGLED_LAYERS, type LayerVisibility } from './layerVisibility';
import { WaveScale } from './WaveScale';

interface ForecastPanelProps {
  hourIndex: number;
  timeMs: number;
  visibility: LayerVisibility;
  onHourChange(hourIndex: number): void;
  onVisibilityChange(visibility: LayerVisibility): void;
}

export function ForecastPanel({
  hourIndex,
  timeMs,
  visibility,
  onHourChange,
  onVisibilityChange,
}: ForecastPanelProps): ReactElement {
  const { t, formatDate, formatLongDate } = useI18n();
  const palette = usePalette();
  const styles = useStyles();
  const clockTime = formatClockTime(timeMs);
  const spokenTime = `${formatLongDate(timeMs)} ${clockTime}`;

  return (
    <View style={styles.panel}>
      {visibility.waves && (
        <View style={styles.waveScale}>
          <WaveScale />
        </View>
      )}
      <View style={styles.header}>
        <Touchable
          aria-label={t('map.timeline.reset', { time: spokenTime })}
          onPress={() => onHourChange(0)}
          style={styles.time}
        >
          <View style={styles.row}>
            <AppText variant="small" isMuted maxFontSizeMultiplier={1.3}>
              {hourIndex === 0 ? t('map.timeline.now') : formatDate(timeMs, 'EEE d')}
            </AppText>
            {hourIndex > 0 && <Icon name="restore" size={14} color={palette.accent.text} />}
          </View>
          <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.clockTime}>
            {clockTime}
          </AppText>
        </Touchable>
        <View style={styles.row}>
          {TOGGLED_LAYERS.map((layer) => (
            <Chip
              key={layer}
              label={t(`map.layers.${layer}`)}
              isSelected={visibility[layer]}
              onPress={() => onVisibilityChange({ ...visibility, [layer]: !visibility[layer] })}
            />
          ))}
        </View>
      </View>
      <HourSlider hourIndex={hourIndex} valueText={spokenTime} onChange={onHourChange} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    ...FLOATING_SHADOW,
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  waveScale: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  time: { justifyContent: 'center' },
  clockTime: { fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
}));

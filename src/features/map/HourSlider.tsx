import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { LAST_HOUR_INDEX } from '../../lib/map/timeline';
import { getHourStartMs } from '../../lib/time/cyprusTime';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { TimelineTrack, TRACK_CENTER_Y } from './TimelineTrack';

const THUMB_SIZE = 24;
const TRACK_INSET = 4;
/** From the edge of the system slider to the end of its track. */
const SYSTEM_INSET = 16;

interface HourSliderProps {
  hourIndex: number;
  /** The selected time, for screen readers. */
  valueText: string;
  onChange(hourIndex: number): void;
}

/** The system slider takes the input. Each platform insets its thumb differently, so the visible one is drawn here. */
export function HourSlider({ hourIndex, valueText, onChange }: HourSliderProps): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconButton
        isPlain
        icon="chevron-left"
        label={t('map.timeline.previous')}
        disabled={hourIndex === 0}
        onPress={() => onChange(hourIndex - 1)}
      />
      <View style={styles.timeline}>
        <View aria-hidden style={styles.track}>
          <TimelineTrack startMs={getHourStartMs(nowMs)} />
          <View style={[styles.thumb, { left: `${(hourIndex / LAST_HOUR_INDEX) * 100}%` }]} />
        </View>
        <Slider
          accessibilityLabel={t('map.timeline.label')}
          accessibilityValue={{ text: valueText }}
          value={hourIndex}
          minimumValue={0}
          maximumValue={LAST_HOUR_INDEX}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          thumbSize={2 * SYSTEM_INSET}
          style={styles.slider}
        />
      </View>
      <IconButton
        isPlain
        icon="chevron-right"
        label={t('map.timeline.next')}
        disabled={hourIndex === LAST_HOUR_INDEX}
        onPress={() => onChange(hourIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row' },
  timeline: { flex: 1, zIndex: 1 },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TRACK_INSET,
    right: TRACK_INSET,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    top: TRACK_CENTER_Y - THUMB_SIZE / 2,
    marginLeft: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent.solid,
  },
  slider: { height: TOUCH_TARGET, marginHorizontal: TRACK_INSET - SYSTEM_INSET },
}));

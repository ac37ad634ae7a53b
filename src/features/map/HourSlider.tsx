import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { LAST_HOUR_INDEX } from '../../lib/map/timeline';
import { getHourStartMs } from '../../lib/time/cyprusTime';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { ScrubArea } from '../../ui/ScrubArea';
import { useLayoutWidth } from '../../ui/useLayoutWidth';
import { TimelineTrack, TRACK_CENTER_Y } from './TimelineTrack';

const THUMB_SIZE = 24;
const TRACK_INSET = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HourSliderProps {
  hourIndex: number;
  /** The selected time, for screen readers. */
  valueText: string;
  onChange(hourIndex: number): void;
}

/** Drawn by the app, because a system slider cannot align its thumb with the day marks on both platforms. */
export function HourSlider({ hourIndex, valueText, onChange }: HourSliderProps): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();

  function selectHour(selectedIndex: number): void {
    onChange(Math.min(LAST_HOUR_INDEX, Math.max(0, Math.round(selectedIndex))));
  }

  return (
    <View style={styles.row}>
      <IconButton
        isPlain
        icon="chevron-left"
        label={t('map.timeline.previous')}
        disabled={hourIndex === 0}
        onPress={() => onChange(hourIndex - 1)}
      />
      <ScrubArea onScrub={(x) => selectHour(((x - TRACK_INSET) / width) * LAST_HOUR_INDEX)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('map.timeline.label')}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectHour(hourIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.timeline}
        >
          <View aria-hidden onLayout={onLayout} style={styles.track}>
            <TimelineTrack startMs={getHourStartMs(nowMs)} />
            <View style={[styles.thumb, { left: `${(hourIndex / LAST_HOUR_INDEX) * 100}%` }]} />
          </View>
        </View>
      </ScrubArea>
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
  timeline: { flex: 1, height: TOUCH_TARGET, zIndex: 1 },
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
}));

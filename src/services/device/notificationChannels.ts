import type { TimerCue } from '../../lib/timer/timerCue';
import type { NotificationChannel } from '../Notifier';
import { VIBRATION_PATTERNS_MS } from './vibrationPatterns';

interface ChannelDefinition {
  /** Android fixes a channel's sound and vibration at creation. To change them, increment the version suffix. */
  androidId: string;
  /** A file in the `sounds` list of app.config.ts. Without one, the system's default sound plays. */
  soundFile?: string;
  vibrationPatternMs: number[];
  isTimerCue: boolean;
}

function defineTimerChannel(cue: TimerCue): ChannelDefinition {
  return {
    androidId: `timer-${cue}-v1`,
    soundFile: `cue_${cue}.wav`,
    vibrationPatternMs: VIBRATION_PATTERNS_MS[cue],
    isTimerCue: true,
  };
}

export const CHANNEL_DEFINITIONS: Record<NotificationChannel, ChannelDefinition> = {
  hold: defineTimerChannel('hold'),
  warning: defineTimerChannel('warning'),
  recovery: defineTimerChannel('recovery'),
  done: defineTimerChannel('done'),
  trip: { androidId: 'trip-v1', vibrationPatternMs: VIBRATION_PATTERNS_MS.alarm, isTimerCue: false },
  zone: { androidId: 'zone-v1', vibrationPatternMs: VIBRATION_PATTERNS_MS.alarm, isTimerCue: false },
};

export const NOTIFICATION_CHANNELS = Object.keys(CHANNEL_DEFINITIONS) as NotificationChannel[];

const TIMER_CUES = ['hold', 'warning', 'recovery', 'done'] as const;

export type TimerCue = (typeof TIMER_CUES)[number];

export function isTimerCue(value: string): value is TimerCue {
  return TIMER_CUES.some((cue) => cue === value);
}

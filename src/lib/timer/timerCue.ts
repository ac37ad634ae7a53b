export type TimerCue = 'hold' | 'warning' | 'recovery' | 'done';

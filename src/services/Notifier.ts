import type { TimerCue } from '../lib/timer/timerCue';

/** Selects sound and vibration. Timer channels are suppressed in the foreground, where the app plays the cue. */
export type NotificationChannel = TimerCue | 'trip' | 'zone';

export interface NotificationOptions {
  /** Defaults to `trip`. */
  channel?: NotificationChannel;
  body?: string;
}

export interface PendingNotification {
  id: string;
  channel: NotificationChannel;
}

/** Local notifications. */
export interface Notifier {
  /** How many the system is sure to deliver while the app stays in the background. */
  capacity: number;
  /** Prompts if the system still allows it. Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Creates or renames the Android channels. Call it before scheduling and after a language change. */
  registerChannels(channelNames: Record<NotificationChannel, string>): Promise<void>;
  /** Resolves to the notification id. `atMs` must be in the future. */
  schedule(atMs: number, title: string, options?: NotificationOptions): Promise<string>;
  /** Delivers a notification immediately. */
  present(title: string, options?: NotificationOptions): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Includes notifications scheduled before the app was last killed. */
  listPending(): Promise<PendingNotification[]>;
}

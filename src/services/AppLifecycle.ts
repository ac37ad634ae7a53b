import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports every move between the foreground and the background or lock screen. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

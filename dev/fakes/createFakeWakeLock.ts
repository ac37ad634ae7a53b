import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';

export interface FakeWakeLock extends ScreenWakeLock {
  isHeld: boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    isHeld: false,
    acquire() {
      wakeLock.isHeld = true;
    },
    release() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}

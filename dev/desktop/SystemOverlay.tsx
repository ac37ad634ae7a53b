import type { ReactElement } from 'react';

import { formatClockTime } from '../../src/lib/time/cyprusTime';
import type { FakeServices } from '../fakes/createFakeServices';

const LOCK_SCREEN_NOTIFICATION_COUNT = 4;

/** What the operating system draws over the app: the status area, the home bar and the lock screen. */
export function SystemOverlay({ fakes }: { fakes: FakeServices }): ReactElement {
  const clockTime = formatClockTime(fakes.clock.getNowMs());

  if (fakes.lifecycle.isForeground()) {
    return (
      <>
        <div className="status-area">
          {fakes.network.isConnected() ? clockTime : `${clockTime} · offline`}
        </div>
        <div className="home-bar" />
      </>
    );
  }

  const notifications = fakes.notifier.getDelivered().slice(-LOCK_SCREEN_NOTIFICATION_COUNT).reverse();
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <time>{clockTime}</time>
      {notifications.map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong>
          {body}
        </p>
      ))}
    </section>
  );
}

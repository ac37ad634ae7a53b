import { Fragment, type ReactElement } from 'react';

import { formatClockTime } from '../../src/lib/time/cyprusTime';
import type { RecordedNotification } from '../fakes/createFakeNotifier';
import type { FakeServices } from '../fakes/createFakeServices';

const VISIBLE_ENTRY_COUNT = 4;

function formatNotification({ atMs, title }: RecordedNotification): string {
  return `${formatClockTime(atMs)} ${title}`;
}

function summarizeEntries(entries: readonly string[]): string {
  const hiddenCount = entries.length - VISIBLE_ENTRY_COUNT;
  const visibleText = entries.slice(0, VISIBLE_ENTRY_COUNT).join(' · ') || 'none';
  return hiddenCount > 0 ? `${visibleText} and ${hiddenCount} more` : visibleText;
}

/** What the app has asked of the phone since it started, newest first. */
export function RecordedCalls({ fakes }: { fakes: FakeServices }): ReactElement {
  const { backgroundLocation, haptics, links, notifier, sounds, wakeLock } = fakes;
  const summariesByLabel = {
    Haptics: summarizeEntries(haptics.playedPatterns.toReversed()),
    Sounds: summarizeEntries(sounds.playedCues.toReversed()),
    Calls: summarizeEntries(links.dialedNumbers.toReversed()),
    'Pending alerts': summarizeEntries(notifier.getPending().map(formatNotification)),
    'Delivered alerts': summarizeEntries(notifier.getDelivered().map(formatNotification).reverse()),
    'Background GPS': backgroundLocation.isRunning() ? 'on' : 'off',
    'Wake lock': wakeLock.isHeld ? 'on' : 'off',
  };

  return (
    <section>
      <h2>Recorded</h2>
      <dl>
        {Object.entries(summariesByLabel).map(([label, summary]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd aria-label={label}>{summary}</dd>
          </Fragment>
        ))}
      </dl>
    </section>
  );
}

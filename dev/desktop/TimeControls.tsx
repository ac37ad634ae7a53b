import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { formatInputValue, parseInputValue } from '../browser/cyprusInputValue';
import type { FakeServices } from '../fakes/createFakeServices';
import { setTime } from './simulatorActions';

const TIME_STEPS = [
  { label: '+10 min', durationMs: 10 * millisecondsInMinute },
  { label: '+1 h', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
];

export function TimeControls({ fakes }: { fakes: FakeServices }): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);

  function applyTime(timeMs: number): void {
    setTime(fakes, timeMs);
    setDraft(null);
  }

  return (
    <section>
      <h2>Cyprus time</h2>
      <form
        className="control-row"
        onSubmit={(event) => {
          event.preventDefault();
          if (draft) applyTime(parseInputValue(draft));
        }}
      >
        <input
          type="datetime-local"
          aria-label="Cyprus time"
          required
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          value={draft ?? formatInputValue(fakes.clock.getNowMs())}
          onChange={(event) => setDraft(event.target.value)}
        />
        <button type="submit">Set time</button>
        {TIME_STEPS.map(({ label, durationMs }) => (
          <button key={label} type="button" onClick={() => applyTime(fakes.clock.getNowMs() + durationMs)}>
            {label}
          </button>
        ))}
      </form>
    </section>
  );
}

import { useState, type ReactElement } from 'react';

import { DEFAULT_POSITION, type FakeLocation, type FakePosition } from '../fakes/createFakeLocation';
import { formatPosition, parsePosition } from '../previewParameters';

/** One position for each main result of the GPS check. */
const POSITION_PRESETS: { label: string; position: FakePosition | null }[] = [
  { label: 'Pissouri Bay', position: DEFAULT_POSITION },
  { label: 'Cape Greco MPA', position: { lat: 34.955, lon: 34.077 } },
  { label: 'Zenobia wreck', position: { lat: 34.8972, lon: 33.6575 } },
  { label: 'Near Zenobia', position: { lat: 34.8972, lon: 33.665 } },
  { label: 'Inland', position: { lat: 34.92, lon: 32.88 } },
  { label: 'Open sea', position: { lat: 34, lon: 32 } },
  { label: 'Poor accuracy', position: { ...DEFAULT_POSITION, accuracyM: 250 } },
  { label: 'No fix', position: null },
];

function formatOptionalPosition(position: FakePosition | null): string {
  return position ? formatPosition(position) : '';
}

export function PositionControls({ location }: { location: FakeLocation }): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const currentText = formatOptionalPosition(location.getPosition());

  function applyPosition(position: FakePosition | null): void {
    location.setPosition(position);
    setDraft(null);
    setIsInvalid(false);
  }

  return (
    <section>
      <h2>Position</h2>
      <div className="control-row">
        {POSITION_PRESETS.map(({ label, position }) => (
          <button
            key={label}
            aria-pressed={formatOptionalPosition(position) === currentText}
            onClick={() => applyPosition(position)}
          >
            {label}
          </button>
        ))}
      </div>
      <form
        className="control-row"
        onSubmit={(event) => {
          event.preventDefault();
          const position = parsePosition(draft ?? currentText);
          if (position) applyPosition(position);
          else setIsInvalid(true);
        }}
      >
        <input
          aria-label="Latitude, longitude, accuracy"
          aria-invalid={isInvalid}
          placeholder="Latitude, longitude, accuracy in metres"
          value={draft ?? currentText}
          onChange={(event) => setDraft(event.target.value)}
        />
        <button type="submit">Set position</button>
      </form>
      {isInvalid && (
        <p role="alert">Expected latitude, longitude and an optional accuracy: 34.8972,33.6575,8</p>
      )}
    </section>
  );
}

import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Trip } from '../../lib/trip/trip';
import { clampDueBackMs, type TripWindow } from '../../lib/trip/tripWindow';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DueBackStepper } from './DueBackStepper';
import { TripHero } from './TripHero';

const PRESET_DURATIONS_H = [2, 3, 4, 6];

interface DueBackPickerProps {
  trip: Trip;
  tripWindow: TripWindow;
  onChange: (dueBackAtMs: number) => void;
}

export function DueBackPicker({ trip, tripWindow, onChange }: DueBackPickerProps): ReactElement {
  const { t } = useI18n();
  const { dueBackAtMs } = trip;
  const sunsetPreset = {
    label: t('trip.untilSunset'),
    timeMs: clampDueBackMs(tripWindow, tripWindow.closesAtMs),
  };
  const durationPresets = PRESET_DURATIONS_H.map((hours) => ({
    label: t('trip.hours', { hours }),
    timeMs: clampDueBackMs(tripWindow, tripWindow.startsAtMs + hours * millisecondsInHour),
  })).filter(({ timeMs }) => timeMs < sunsetPreset.timeMs);

  return (
    <>
      <TripHero
        trip={trip}
        timeLabel={t(tripWindow.isTomorrow ? 'trip.dueBackTomorrow' : 'trip.dueBack')}
        accessory={<DueBackStepper dueBackAtMs={dueBackAtMs} range={tripWindow} onChange={onChange} />}
      />
      <ChipRow>
        {[...durationPresets, sunsetPreset].map(({ label, timeMs }) => (
          <Chip
            key={label}
            label={label}
            isSelected={timeMs === dueBackAtMs}
            onPress={() => onChange(timeMs)}
          />
        ))}
      </ChipRow>
    </>
  );
}

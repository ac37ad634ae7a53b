import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import {
  clampDueBackMs,
  DUE_BACK_STEP_MIN,
  DUE_BACK_STEP_MS,
  type DueBackRange,
} from '../../lib/trip/tripWindow';
import { IconButton } from '../../ui/IconButton';

interface DueBackStepperProps {
  dueBackAtMs: number;
  range: DueBackRange;
  onChange: (dueBackAtMs: number) => void;
}

export function DueBackStepper({ dueBackAtMs, range, onChange }: DueBackStepperProps): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <IconButton
        icon="minus"
        label={t('trip.earlier', { minutes: DUE_BACK_STEP_MIN })}
        disabled={dueBackAtMs <= range.earliestDueBackAtMs}
        onPress={() => onChange(dueBackAtMs - DUE_BACK_STEP_MS)}
      />
      <IconButton
        icon="plus"
        label={t('trip.later', { minutes: DUE_BACK_STEP_MIN })}
        disabled={dueBackAtMs >= range.latestDueBackAtMs}
        onPress={() => onChange(clampDueBackMs(range, dueBackAtMs + DUE_BACK_STEP_MS))}
      />
    </>
  );
}

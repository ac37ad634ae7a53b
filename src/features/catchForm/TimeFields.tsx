import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { formatClockTime, getDayKey } from '../../lib/time/cyprusTime';
import { ColumnRow } from '../../ui/ColumnRow';
import { SelectField } from '../../ui/SelectField';
import { usePlatformComponents } from '../platform/PlatformComponents';

const EARLIEST_CATCH_MS = Date.UTC(1980, 0, 1);

export type PickerMode = 'date' | 'time' | null;

interface TimeFieldsProps {
  pickerMode: PickerMode;
  onPickerModeChange: (pickerMode: PickerMode) => void;
}

export function TimeFields({ pickerMode, onPickerModeChange }: TimeFieldsProps): ReactElement {
  const { t, formatDate } = useI18n();
  const { DateTimePicker } = usePlatformComponents();
  const { field, fieldState } = useController<CatchFormValues, 'caughtAtMs'>({ name: 'caughtAtMs' });
  const nowMs = useNowMs();
  const timeMs = field.value ?? nowMs;

  return (
    <>
      <ColumnRow>
        <SelectField
          label={t('catchForm.date')}
          value={
            getDayKey(timeMs) === getDayKey(nowMs) ? t('common.today') : formatDate(timeMs, 'd MMM yyyy')
          }
          leading="calendar-blank-outline"
          onPress={() => onPickerModeChange('date')}
        />
        <SelectField
          label={t('catchForm.time')}
          value={field.value === null ? t('catchForm.now') : formatClockTime(timeMs)}
          leading="clock-outline"
          error={fieldState.error && t('catchForm.errors.inFuture')}
          onPress={() => onPickerModeChange('time')}
        />
      </ColumnRow>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          valueMs={timeMs}
          minimumMs={EARLIEST_CATCH_MS}
          // The time is not clamped, because the user may set it before moving the date back.
          maximumMs={pickerMode === 'date' ? nowMs : undefined}
          onConfirm={(pickedTimeMs) => {
            onPickerModeChange(null);
            field.onChange(pickedTimeMs);
          }}
          onCancel={() => onPickerModeChange(null)}
        />
      )}
    </>
  );
}

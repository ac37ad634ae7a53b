import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '../../i18n/I18nContext';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../lib/catches/catch';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { TextField } from '../../ui/TextField';

const COUNTER_THRESHOLD = 0.8 * MAX_NOTE_LENGTH;

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NoteField({ onFocusChange }: { onFocusChange: (isFocused: boolean) => void }): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CatchFormValues, 'note'>({ name: 'note' });
  const length = countCodePoints(value.trim());

  return (
    <TextField
      ref={ref}
      multiline
      label={t('catchForm.note')}
      placeholder={t('catchForm.notePlaceholder')}
      hint={length >= COUNTER_THRESHOLD ? `${length} / ${MAX_NOTE_LENGTH}` : undefined}
      error={error && t('catchForm.errors.noteTooLong', { max: MAX_NOTE_LENGTH, length })}
      value={value}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
    />
  );
}

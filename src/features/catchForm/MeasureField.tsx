import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { getTypedRange, LENGTH_MEASURE, WEIGHT_MEASURE } from '../../lib/catches/measures';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { TextField } from '../../ui/TextField';

const MAX_TEXT_LENGTH = 12;
const FIELDS = {
  lengthText: { measure: LENGTH_MEASURE, missingMessageKey: 'catchForm.errors.length' },
  weightText: { measure: WEIGHT_MEASURE, missingMessageKey: 'catchForm.errors.weight' },
} as const;

interface MeasureFieldProps {
  name: keyof typeof FIELDS;
  /** The field that the keyboard's return key moves to. */
  nextName?: keyof typeof FIELDS;
  label: string;
  hint: string | undefined;
  onEdit: () => void;
}

export function MeasureField({ name, nextName, label, hint, onEdit }: MeasureFieldProps): ReactElement {
  const { t, units, formatNumber } = useI18n();
  const { setFocus, trigger } = useFormContext<CatchFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CatchFormValues, typeof name>({ name });
  const { measure, missingMessageKey } = FIELDS[name];
  const { unit } = measure.convert(0, units);

  function describeError(errorCode: string | undefined): string {
    if (errorCode === 'missing') return t(missingMessageKey);
    if (errorCode === 'not_a_number') return t('catchForm.errors.notANumber');
    const { min, max } = getTypedRange(measure, units);
    const formatLimit = (limit: number): string => formatNumber(limit, Number.isInteger(limit) ? 0 : 2);
    return t('catchForm.errors.outOfRange', { min: formatLimit(min), max: formatLimit(max), unit });
  }

  return (
    <TextField
      ref={ref}
      label={label}
      hint={hint}
      unit={unit}
      error={error && describeError(error.message)}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        if (error) void trigger(name);
        onEdit();
      }}
      onBlur={() => value !== '' && trigger(name)}
      inputMode="decimal"
      enterKeyHint={nextName ? 'next' : 'done'}
      inputAccessoryViewButtonLabel={t(nextName ? 'common.next' : 'common.done')}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      maxLength={MAX_TEXT_LENGTH}
      maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.title.fontSize },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends FieldProps, InputBoxProps {
  unit?: string;
}

export function TextField({ label, hint, error, unit, ...inputProps }: TextFieldProps): ReactElement {
  const unitLabel = unit !== undefined && (
    <AppText isMuted style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        trailing={unitLabel}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });

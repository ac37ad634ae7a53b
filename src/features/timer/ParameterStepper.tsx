import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { parseDecimal } from '../../lib/text/parseDecimal';
import { TABLE_RANGES, type TableConfig, type TableParameter } from '../../lib/timer/breathTable';
import { formatTimerDuration } from '../../lib/timer/duration';
import { stepParameter, type TableFormValues } from '../../lib/timer/tableForm';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { InputBox } from '../../ui/InputBox';

const MAX_DIGIT_COUNT = 3;

interface ParameterStepperProps {
  control: Control<TableFormValues, unknown, TableConfig>;
  parameter: TableParameter;
  /** Shown below the name while the field is empty. */
  emptyHint?: string;
}

export function ParameterStepper({ control, parameter, emptyHint }: ParameterStepperProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: parameter });
  const name = t(`timer.parameters.${parameter}`);
  const isDuration = parameter !== 'roundCount';
  const durationS = isDuration ? parseDecimal(value) : null;
  const hint =
    durationS === null
      ? emptyHint
      : t('timer.minutes', { duration: formatTimerDuration(Math.floor(durationS)) });
  const errorKey = isDuration ? 'timer.secondsRangeError' : 'timer.rangeError';
  const error = fieldState.invalid ? t(errorKey, TABLE_RANGES[parameter]) : undefined;

  function stepValue(direction: 1 | -1): void {
    onChange(String(stepParameter(parameter, value, direction)));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" isMuted>
              {hint}
            </AppText>
          )}
        </View>
        <View style={styles.stepper}>
          <IconButton
            isPlain
            icon="minus"
            label={t('timer.decrease', { name })}
            color={palette.accent.text}
            onPress={() => stepValue(-1)}
          />
          <View style={styles.inputBox}>
            <InputBox
              ref={ref}
              aria-label={isDuration ? t('timer.inSeconds', { name }) : name}
              accessibilityHint={error}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              isInvalid={fieldState.invalid}
              inputMode="numeric"
              returnKeyType="done"
              inputAccessoryViewButtonLabel={t('common.done')}
              maxLength={MAX_DIGIT_COUNT}
              maxFontSizeMultiplier={1.2}
              selectTextOnFocus
              style={styles.input}
              trailing={
                isDuration && (
                  <AppText isMuted maxFontSizeMultiplier={1} style={styles.unit}>
                    {t('timer.secondsUnit')}
                  </AppText>
                )
              }
            />
          </View>
          <IconButton
            isPlain
            icon="plus"
            label={t('timer.increase', { name })}
            color={palette.accent.text}
            onPress={() => stepValue(1)}
          />
        </View>
      </View>
      {error !== undefined && (
        <AppText variant="caption" role="alert" aria-live="polite" color={palette.poor.text}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  inputBox: { width: 86 },
  input: { paddingLeft: 0, paddingRight: 0, textAlign: 'center', fontFamily: FONT_FAMILIES.semibold },
  unit: { paddingRight: SPACING.sm },
});

import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { usePalette } from '../theme/ThemeContext';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  /** An icon name, or an element such as a thumbnail. */
  leading: IconName | ReactElement;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker. */
export function SelectField({
  value,
  leading,
  hasChevron,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, fieldProps.error !== undefined && styles.invalid]}
      >
        {typeof leading === 'string' ? (
          <Icon name={leading} size={22} color={palette.accent.text} />
        ) : (
          leading
        )}
        <AppText variant="label" style={styles.value}>
          {value}
        </AppText>
        {hasChevron && <Icon name="chevron-down" color={palette.textMuted} />}
      </Touchable>
    </Field>
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MAIN_ACTION_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.poor.solid },
  value: { flex: 1 },
}));

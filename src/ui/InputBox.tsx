import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/typography';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The outlined text input inside `TextField` and `SearchField`. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={palette.textMuted}
        keyboardAppearance={palette.name === 'dark' ? 'dark' : 'light'}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.accent.solid,
    outlineColor: palette.accent.solid,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: palette.poor.solid, outlineColor: palette.poor.solid },
  input: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET + 2,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
}));

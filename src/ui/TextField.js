import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Field from './Field.js';
import Icon from './Icon.js';
import { useTheme } from './theme/theme.js';
import { MAX_FONT_SCALE } from './theme/tokens.js';
import { useFieldStyles } from './useFieldStyles.js';

/** A labelled TextInput. Props that Field does not take, `ref` included, go to the input. */
export default function TextField({
  label,
  isOptional,
  error,
  warning,
  hint,
  icon,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field {...{ label, isOptional, error, warning, hint, style }}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          inputProps.readOnly && fieldStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || warning || hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

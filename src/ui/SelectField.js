import { StyleSheet, View } from 'react-native';
import Field from './Field.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { SPACING } from './theme/tokens.js';
import { useFieldStyles } from './useFieldStyles.js';

/** A field that shows `value` and opens a picker. Without `onPress` it is read-only. */
export default function SelectField({ value, placeholder, icon, onPress, ...fieldProps }) {
  const fieldStyles = useFieldStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Field {...fieldProps}>
      <Container
        accessible
        aria-label={fieldProps.label}
        accessibilityHint={fieldProps.error}
        aria-valuetext={value || placeholder}
        onPress={onPress}
        style={[
          fieldStyles.frame,
          fieldProps.error && fieldStyles.invalid,
          !onPress && fieldStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {value || placeholder}
        </Text>
        {onPress && <Icon name="chevron-down" size={16} color="textMuted" />}
      </Container>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });

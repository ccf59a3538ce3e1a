import { StyleSheet, View } from 'react-native';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';

/** A label with its value at the end of the line, or on the next line when both do not fit. */
export default function LabelledValue({ label, value, variant, color, valueColor = color }) {
  return (
    <View style={styles.line}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {value.split('\n').map((line, index) => (
          <Text key={index} variant={variant} color={valueColor}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, alignItems: 'flex-end' },
});

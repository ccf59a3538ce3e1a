import { StyleSheet, View } from 'react-native';
import Text from '../../../ui/Text.js';
import { SPACING } from '../../../ui/theme/tokens.js';

/** Shows the `[{ label, text }]` of `useDescribeFields` as selectable text. */
export default function FieldList({ entries, numberOfLines }) {
  return entries.map(({ label, text }) => (
    <View key={label} style={styles.entry}>
      <Text variant="secondary" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="secondary" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { minWidth: 80 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});

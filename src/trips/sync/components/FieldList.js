import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Text from '../../../ui/Text.js';
import { SPACING } from '../../../ui/theme/tokens.js';

const MIN_LABEL_WIDTH = 80;
const MIN_TEXT_WIDTH = 130;

/** Shows the `[{ label, text }]` of `useDescribeFields` as selectable text. */
export default function FieldList({ entries, numberOfLines }) {
  const { fontScale } = useWindowDimensions();
  return entries.map(({ label, text }) => (
    <View key={label} style={styles.entry}>
      <Text variant="secondary" color="textMuted" style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <Text
        selectable
        variant="secondary"
        numberOfLines={numberOfLines}
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});

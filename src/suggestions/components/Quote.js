import { StyleSheet, View } from 'react-native';
import Text from '../../ui/Text.js';

/** A person's free text under a `label`, as a row of a list Card. */
export default function Quote({ label, text }) {
  return (
    <View accessible style={styles.quote}>
      <Text variant="secondaryStrong" color="textMuted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: 2, paddingHorizontal: 14, paddingVertical: 12 } });

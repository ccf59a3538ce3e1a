import { StyleSheet, View } from 'react-native';
import Text from './Text.js';
import { SPACING } from './theme/tokens.js';

/** A group of content under a small heading, with an optional `hint` below. */
export default function Section({ title, hint, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="secondaryStrong" color="textMuted">
          {title}
        </Text>
      )}
      {children}
      {hint && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

import { StyleSheet, View } from 'react-native';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import Avatar from './Avatar.js';

/** An Avatar of `icon` or of `title`, beside the title, a `subtitle` and the tags in `children`. */
export default function Summary({ icon, title, subtitle, children }) {
  return (
    <Row gap={SPACING.md} style={styles.summary}>
      <Avatar name={title} icon={icon} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children && (
          <Row isWrapping gap={6} style={styles.tags}>
            {children}
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1 },
  tags: { marginTop: SPACING.xs },
});

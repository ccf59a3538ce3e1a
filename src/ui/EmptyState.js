import { StyleSheet, View } from 'react-native';
import Illustration from './Illustration.js';
import Text from './Text.js';
import { SPACING } from './theme/tokens.js';

/** An Illustration, a `title`, one sentence, and the buttons in `children`. */
export default function EmptyState({ icon, categories, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} categories={categories} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" isCentered>
          {title}
        </Text>
        {message && (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingBottom: 56,
  },
  texts: { maxWidth: 320, gap: SPACING.sm },
  actions: { minWidth: 160, maxWidth: '100%', gap: SPACING.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton.js';
import Text from './Text.js';
import { createStyles } from './theme/theme.js';
import { SPACING } from './theme/tokens.js';

/**
 * The frame of a screen: safe area, title, back button and scrolling content.
 *
 * @param {boolean} [props.isTab] A large title and no back button.
 * @param {boolean} [props.isScrollable] Pass false when the child is a list that scrolls itself.
 * @param {ReactNode} [props.actions] Shown at the end of the header.
 * @param {ReactNode} [props.footer] The main action of a form; it stays above the keyboard.
 */
export default function Screen({
  title,
  isTab = false,
  isScrollable = true,
  actions,
  footer,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab.
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant={isTab ? 'tabTitle' : 'screenTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: SPACING.xl + bottomInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
  tabHeader: { minHeight: 70, gap: SPACING.md, paddingStart: SPACING.lg, paddingEnd: SPACING.lg },
  title: { flex: 1 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

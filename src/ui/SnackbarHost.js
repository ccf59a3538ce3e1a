import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../core/ServicesContext.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { createStyles } from './theme/theme.js';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/tokens.js';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
// Clears the tab bar, a form's footer and a floating button.
const BOTTOM_OFFSET = 80;

export default function SnackbarHost() {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { snackbarStore } = useServices();
  const snackbar = useStore(snackbarStore, (state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => snackbarStore.setState({ snackbar: null }), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, snackbarStore]);

  function handleUndo() {
    snackbarStore.setState({ snackbar: null });
    snackbar.onUndo();
  }

  if (!snackbar) return null;
  return (
    <View style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text color="onSnackbar" style={styles.message}>
        {snackbar.message}
      </Text>
      {snackbar.onUndo && (
        <Touchable onPress={handleUndo} style={styles.action}>
          <Text variant="bodyStrong" color="snackbarAction">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.snackbar,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

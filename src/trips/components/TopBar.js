import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../ui/IconButton.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens.js';

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** Back and the buttons in `children`, floating over a map. With a `title` it is an opaque bar. */
export default function TopBar({ title, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, title && styles.opaqueBar, { paddingTop: insets.top + SPACING.sm }]}>
      <IconButton
        isFloating
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View aria-hidden style={styles.title}>
        {title && (
          <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1, paddingStart: SPACING.xs, pointerEvents: 'none' },
}));

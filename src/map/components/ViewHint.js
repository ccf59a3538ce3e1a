import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles, useTheme } from '../../ui/theme/theme.js';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/tokens.js';

const HIT_SLOP = 4;
const ICONS = {
  zoomIn: 'material:magnify-plus-outline',
  failed: 'refresh',
  sparse: 'add-circle-outline',
  outOfView: 'navigate-outline',
  noMatch: 'options-outline',
};

/** The pill for a `hint` of `getViewHint`. Each one but `loading` is a button. */
export default function ViewHint({ hint, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`map.hint.${hint}`);
  const text = (
    <Text variant="secondaryStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
      {label}
    </Text>
  );

  if (hint === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={label} style={styles.pill}>
        <ActivityIndicator size="small" color={colors.link} />
        {text}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon name={ICONS[hint]} size={18} color="link" />
      {text}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));

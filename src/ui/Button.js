import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { useTheme } from './theme/theme.js';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from './theme/tokens.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  floating: { background: 'primary', foreground: 'onPrimary' },
  tonal: TONES.primary,
  neutral: TONES.neutral,
  danger: TONES.danger,
  text: { foreground: 'link' },
  dangerText: { foreground: 'danger' },
};

/** `variant` is a key of VARIANTS. While `isLoading`, it shows progress and ignores presses. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  floating: {
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
});

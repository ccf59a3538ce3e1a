import { StyleSheet, View } from 'react-native';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { useTheme } from './theme/theme.js';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from './theme/tokens.js';

const ACTION_HIT_SLOP = 12;

/** A notice with a bold `title`, a `message`, or both, and an optional action. */
export default function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  actionLabel,
  onAction,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier };
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          {title && (
            <Text variant="secondaryStrong" {...textProps}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="secondary" {...textProps}>
              {message}
            </Text>
          )}
        </View>
        {actionLabel && (
          <Touchable onPress={onAction} hitSlop={ACTION_HIT_SLOP}>
            <Text variant="bodyStrong" {...textProps} style={styles.action}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { textDecorationLine: 'underline' },
});

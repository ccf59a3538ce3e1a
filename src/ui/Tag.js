import { StyleSheet, View } from 'react-native';
import Icon from './Icon.js';
import Text from './Text.js';
import { useTheme } from './theme/theme.js';
import { RADIUS, SPACING, TONES } from './theme/tokens.js';

/** A small read-only label. `tone` is a key of TONES. */
export default function Tag({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { SPACING } from './theme/tokens.js';

/**
 * A row of a list Card. `leading` replaces the icon. `trailing` replaces the chevron that a row
 * with `onPress` has; pass null for none.
 */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  isDanger,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {leading}
      {icon && <Icon name={icon} color={isDanger ? 'danger' : 'textMuted'} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text color={isDanger ? 'danger' : 'text'}>{title}</Text>
          {subtitle && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {value && (
          <Text color="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  texts: { flexShrink: 1 },
  value: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { SPACING } from '../../ui/theme/tokens.js';
import LabelledValue from './LabelledValue.js';

/** One row of a place's details. With `onPress` the value reads as a link. */
export default function FactRow({
  icon,
  label,
  value,
  note,
  isStrong,
  onPress,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row} {...containerProps}>
      <Icon name={icon} color="textMuted" />
      <View style={styles.content}>
        <LabelledValue
          label={label}
          value={value}
          variant={isStrong ? 'bodyStrong' : 'body'}
          valueColor={onPress && 'link'}
        />
        {children}
        {Boolean(note) && (
          <Text variant="secondary" color="textMuted">
            {note}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  content: { flex: 1, gap: SPACING.xs },
});

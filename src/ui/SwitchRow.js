import { StyleSheet, Switch, View } from 'react-native';
import ListRow from './ListRow.js';
import { useTheme } from './theme/theme.js';

/** A ListRow that is one switch for touch and for screen readers. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.fieldBorder, true: colors.primary }}
            thumbColor={colors.onPrimary}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

import { View } from 'react-native';
import Row from '../../../ui/Row.js';
import Text from '../../../ui/Text.js';
import { createStyles } from '../../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../../ui/theme/tokens.js';
import StopNumber from '../../components/StopNumber.js';

export default function WaypointRow({ stop, number }) {
  const styles = useStyles();
  return (
    <Row accessible gap={SPACING.md} style={styles.row}>
      <StopNumber number={number} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {stop.name}
        </Text>
        {stop.note !== '' && (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {stop.note}
          </Text>
        )}
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
}));

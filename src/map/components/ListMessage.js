import { View } from 'react-native';
import Button from '../../ui/Button.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

/** An empty state that is low enough for the sheet at its resting height. */
export default function ListMessage({ icon, title, message, actionLabel, onAction }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row gap={SPACING.lg}>
        <View style={styles.disc}>
          <Icon name={icon} size={32} color="link" />
        </View>
        <View accessible style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          {message && <Text color="textMuted">{message}</Text>}
        </View>
      </Row>
      {actionLabel && <Button variant="tonal" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.lg, paddingTop: SPACING.xl },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));

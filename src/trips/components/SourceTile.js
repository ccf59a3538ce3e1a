import { ActivityIndicator } from 'react-native';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles, useTheme } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

/** A button for one way to choose where a stop is. */
export default function SourceTile({ icon, label, isLoading = false, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={styles.tile}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onPrimaryContainer} />
      ) : (
        <Icon name={icon} color="onPrimaryContainer" />
      )}
      <Text variant="secondaryStrong" color="onPrimaryContainer" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
}));

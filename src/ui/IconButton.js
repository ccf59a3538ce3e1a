import { ActivityIndicator } from 'react-native';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { createStyles, useTheme } from './theme/theme.js';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from './theme/tokens.js';

/** `label` is read by screen readers. `isFloating` gives the raised look of a control on a map. */
export default function IconButton({
  icon,
  label,
  color = 'text',
  isFloating,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  floating: {
    backgroundColor: colors.mapControl,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    boxShadow: FLOATING_SHADOW,
  },
}));

import { View } from 'react-native';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS } from '../../ui/theme/tokens.js';

/** A disc with the initial of `name`, or with `icon`. */
export default function Avatar({ name, icon }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {icon ? (
        <Icon name={icon} color="onPrimaryContainer" />
      ) : (
        <Text variant="rowTitle" color="onPrimaryContainer" allowFontScaling={false}>
          {Array.from(name)[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));

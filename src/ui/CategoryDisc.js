import { View } from 'react-native';
import Icon from './Icon.js';
import { CATEGORY_STYLES } from './theme/categoryStyles.js';
import { createStyles } from './theme/theme.js';
import { RADIUS } from './theme/tokens.js';

/** The glyph of `category` on its colour. `hasRing` adds the white ring of a pin. */
export default function CategoryDisc({ category, size = 40, hasRing, style }) {
  const styles = useStyles();
  const { color, icon } = CATEGORY_STYLES[category];
  return (
    <View
      style={[
        styles.disc,
        hasRing && styles.ring,
        { width: size, height: size, backgroundColor: color },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color="onPrimary" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  ring: {
    borderWidth: 2,
    borderColor: colors.onPrimary,
    boxShadow: '0px 1px 3px rgba(0, 0, 0, 0.35)',
  },
}));

import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme/theme.js';
import { RADIUS, SPACING } from './theme/tokens.js';

/** A bordered surface. With `isList` it has no padding and a divider between its children. */
export default function Card({ isList, style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isList && styles.padded, style]} {...viewProps}>
      {isList
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));

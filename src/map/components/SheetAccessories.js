import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import OsmAttribution from '../../ui/map/OsmAttribution.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

/**
 * Carries `children` and the OpenStreetMap credit on the top edge of a sheet, at most `maxLift`
 * above the bottom. The other corner is left to Google's logo.
 */
export default function SheetAccessories({ sheetPosition, screenHeight, maxLift, children }) {
  const styles = useStyles();
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.max(0, Math.min(maxLift, screenHeight - sheetPosition.value)) },
    ],
  }));

  return (
    <Animated.View style={[styles.container, liftStyle]}>
      {children}
      <OsmAttribution style={styles.attribution} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    bottom: SPACING.xs,
    end: SPACING.lg,
    alignItems: 'flex-end',
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  attribution: {
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.surface}CC`,
  },
}));

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Skeleton from '../../ui/Skeleton.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { ROUTE_PREVIEW_HEIGHT } from './RoutePreview.js';
import TopBar from './TopBar.js';

/** Stands in for an ItineraryView while its trip loads. */
export default function ItinerarySkeleton() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + ROUTE_PREVIEW_HEIGHT }]}>
      <View style={styles.panel}>
        <View style={styles.title} />
        <View style={styles.totals} />
        <Skeleton rowCount={4} />
      </View>
      <TopBar />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.neutralContainer },
  panel: {
    flex: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  title: { width: '60%', height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  totals: { height: 68, borderRadius: RADIUS.card, backgroundColor: colors.border },
}));

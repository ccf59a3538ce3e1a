import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCameraForPoints } from '../../map/viewport.js';
import { RADIUS } from '../../ui/theme/tokens.js';
import RouteLayer from '../layers/RouteLayer.js';
import StaticMap from './StaticMap.js';
import { TOP_BAR_HEIGHT } from './TopBar.js';

export const ROUTE_PREVIEW_HEIGHT = 240;

const ROUTE_PADDING = 28;
// The route keeps below the buttons of the top bar.
const TOP_INSET = TOP_BAR_HEIGHT - ROUTE_PADDING / 2;

/** The whole route at the top of an itinerary. The rounded panel below overlaps its bottom edge. */
export default function RoutePreview({ stops, onPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const height = ROUTE_PREVIEW_HEIGHT - TOP_INSET;
  const camera = useMemo(
    () => getCameraForPoints(stops, { width, height }, { padding: ROUTE_PADDING }),
    [stops, width, height],
  );

  return (
    <StaticMap
      camera={camera}
      insets={{ top: top + TOP_INSET, bottom: RADIUS.sheet }}
      label={t('trip.openMap')}
      onPress={onPress}
      style={{ height: top + ROUTE_PREVIEW_HEIGHT + RADIUS.sheet, marginBottom: -RADIUS.sheet }}
    >
      <RouteLayer stops={stops} camera={camera} width={width} height={height} />
    </StaticMap>
  );
}

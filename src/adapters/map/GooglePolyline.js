import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import { toCoordinate } from './coordinates.js';

const ANDROID_DASH_PIXELS = 14;
const IOS_DASH_COUNT = 40;

// Google Maps measures dashes in pixels on Android and in metres on iOS, where a fixed length
// would split a long route into millions of spans.
function getDashLength(points) {
  if (Platform.OS === 'android') return ANDROID_DASH_PIXELS;
  const legLengths = points.slice(1).map((point, index) => getDistanceMeters(points[index], point));
  const routeMeters = legLengths.reduce((sum, meters) => sum + meters, 0);
  return Math.max(1, routeMeters / (2 * IOS_DASH_COUNT));
}

export default function GooglePolyline({ points, color }) {
  const dashLength = getDashLength(points);
  // After its screen is shown again, Android draws a line as it was created, so a change remounts it.
  const shapeKey = [color, ...points.flatMap(({ lat, lon }) => [lat, lon])].join();
  return (
    <Polyline
      key={shapeKey}
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={3}
      lineDashPattern={[dashLength, dashLength]}
      geodesic
    />
  );
}

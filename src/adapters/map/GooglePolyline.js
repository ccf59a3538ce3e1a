import { Polyline } from 'react-native-maps';
import { toCoordinate } from './coordinates.js';

const DASH_PATTERN = [4, 8];

export default function GooglePolyline({ points, color }) {
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={3}
      lineDashPattern={DASH_PATTERN}
      geodesic
    />
  );
}

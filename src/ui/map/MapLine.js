import { useServices } from '../../core/ServicesContext.js';
import { useTheme } from '../theme/theme.js';

/** A dotted line through `points`. */
export default function MapLine({ points }) {
  const { Polyline } = useServices().adapters.map;
  const { colors } = useTheme();
  return <Polyline points={points} color={colors.link} />;
}

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { getRouteShape } from '../../../functions/domain/routeShape.js';
import Icon from '../../ui/Icon.js';
import { createStyles, useTheme } from '../../ui/theme/theme.js';
import { RADIUS } from '../../ui/theme/tokens.js';

// With more stops the dots would merge, so only the ends of a solid line get one.
const MAX_DOT_COUNT = 12;

/** The shape of the route through `stops`, in a square of `size`. */
function RouteThumbnail({ stops, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = getRouteShape(stops, { width: size, height: size, padding: size / 6 });
  const isDense = points.length > MAX_DOT_COUNT;
  const dots = isDense ? [points[0], points.at(-1)] : points;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {points.length === 0 ? (
        <Icon name="map-outline" size={size / 3} color="link" />
      ) : (
        <Svg width={size} height={size}>
          <Polyline
            points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
            fill="none"
            stroke={colors.link}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDense ? undefined : [1, 4]}
          />
          {dots.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4}
              fill={colors.primary}
              stroke={colors.onPrimary}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

export default memo(RouteThumbnail);

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryContainer,
  },
}));

import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { getCameraForPoints } from '../../map/viewport.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import BaseMap from '../../ui/map/BaseMap.js';
import MapLine from '../../ui/map/MapLine.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

const MAP_HEIGHT = 190;
const PIN_SIZE = 40;
const DOT_SIZE = 20;
const PIN_MARGIN = 4;

/** Shows `place` as a pin and, when the suggestion moves it, `currentPoint` as a grey dot. */
export default function PositionMap({ place, currentPoint }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const points = [currentPoint, place].filter(Boolean).map(({ lat, lon }) => ({ lat, lon }));
  const camera = getCameraForPoints(
    points,
    { width, height: MAP_HEIGHT },
    { padding: PIN_SIZE, maxZoom: 17 },
  );
  const markerSize = PIN_SIZE + 2 * PIN_MARGIN;

  return (
    <View style={styles.container}>
      <View style={styles.map}>
        <BaseMap initialCamera={camera}>
          {currentPoint && <MapLine points={points} />}
          {currentPoint && (
            <MapMarker
              testID="current-position"
              point={points[0]}
              width={DOT_SIZE}
              height={DOT_SIZE}
              accessibilityLabel={t('suggestions.review.currentPosition')}
            >
              <View style={styles.dot} />
            </MapMarker>
          )}
          <MapMarker
            testID="suggested-position"
            point={points.at(-1)}
            width={markerSize}
            height={markerSize}
            zIndex={1}
            appearanceKey={place.category}
            accessibilityLabel={t('suggestions.fields.position')}
          >
            <CategoryDisc category={place.category} size={PIN_SIZE} hasRing style={styles.pin} />
          </MapMarker>
        </BaseMap>
      </View>
      {currentPoint && (
        <Row isWrapping gap={SPACING.lg} style={styles.legend}>
          <Row>
            <View style={styles.dot} />
            <Text variant="secondary">{t('suggestions.review.currentPosition')}</Text>
          </Row>
          <Row>
            <CategoryDisc category={place.category} size={DOT_SIZE} />
            <Text variant="secondary">{t('suggestions.review.suggestedPosition')}</Text>
          </Row>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  map: { height: MAP_HEIGHT },
  pin: { margin: PIN_MARGIN },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.textMuted,
  },
  legend: { paddingHorizontal: 14, paddingVertical: 10 },
}));

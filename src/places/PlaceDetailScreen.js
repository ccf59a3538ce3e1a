import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CategoryDisc from '../ui/CategoryDisc.js';
import IconButton from '../ui/IconButton.js';
import BaseMap from '../ui/map/BaseMap.js';
import MapMarker from '../ui/map/MapMarker.js';
import { createStyles } from '../ui/theme/theme.js';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../ui/theme/tokens.js';
import PlaceDetails from './components/PlaceDetails.js';
import PlaceLocation from './components/PlaceLocation.js';
import { getShownCategory } from './placeTitle.js';

const MAP_HEIGHT = 150;
const MAP_ZOOM = 16;
const PIN_SIZE = 46;

export default function PlaceDetailScreen({ navigation, route, FavouriteButton }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { place } = route.params;
  const category = getShownCategory(place, route.params.category);
  const camera = { lat: place.lat, lon: place.lon, zoom: MAP_ZOOM };

  function showOnMap() {
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { focus: camera, placeId: place.id, place },
    });
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden style={{ height: insets.top + MAP_HEIGHT }}>
        <BaseMap
          isInteractive={false}
          initialCamera={camera}
          insets={{ top: insets.top, bottom: RADIUS.sheet }}
        >
          <MapMarker point={place} width={PIN_SIZE} height={PIN_SIZE} appearanceKey={category}>
            <CategoryDisc category={category} size={PIN_SIZE} hasRing />
          </MapMarker>
        </BaseMap>
      </View>
      <IconButton
        isFloating
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: insets.top + SPACING.sm }]}
      />
      <View style={styles.panel}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <PlaceDetails place={place} category={category} FavouriteButton={FavouriteButton}>
            <PlaceLocation place={place} onShowOnMap={showOnMap} />
          </PlaceDetails>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  back: { position: 'absolute', start: SPACING.lg },
  panel: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -RADIUS.sheet,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { paddingHorizontal: SPACING.lg, paddingTop: 20 },
}));

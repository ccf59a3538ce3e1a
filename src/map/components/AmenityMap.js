import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import BaseMap from '../../ui/map/BaseMap.js';
import { useFilters } from '../hooks/useFilters.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapLayout } from '../hooks/useMapLayout.js';
import { useMapRouteParams } from '../hooks/useMapRouteParams.js';
import { useOpeningCamera } from '../hooks/useOpeningCamera.js';
import { usePinSelection } from '../hooks/usePinSelection.js';
import { usePlaceIndex } from '../hooks/usePlaceIndex.js';
import { useViewCells } from '../hooks/useViewCells.js';
import LocationDot from '../layers/LocationDot.js';
import PinLayer from '../layers/PinLayer.js';
import { getViewHint } from '../services/getViewHint.js';
import { MIN_PLACE_ZOOM, NEAR_ME_ZOOM } from '../services/viewCells.js';
import { getViewBounds } from '../viewport.js';
import LocationBanner from './LocationBanner.js';
import MapHeader from './MapHeader.js';
import NearestSheet from './NearestSheet.js';
import PlaceSheet from './PlaceSheet.js';
import ViewHint from './ViewHint.js';

export default function AmenityMap({ navigation, route }) {
  const [filters] = useFilters();
  const { position, requestPosition } = useDevicePosition();
  const { size, viewSize, ...layout } = useMapLayout();
  const { mapRef, camera, searchCamera, hasMoved, handleCameraChange, moveCamera, showPoint } =
    useMapCamera();
  const { selection, selectPlace, selectPin, clearSelection } = usePinSelection({
    camera,
    viewSize,
    moveCamera,
    showPoint,
  });
  const [initialCamera] = useState(camera);
  const [isLocationBannerShown, setIsLocationBannerShown] = useState(true);
  const load = useViewCells(camera, size, position);
  const placeIndex = usePlaceIndex(filters);
  useMapRouteParams(route.params, { moveCamera, selectPlace, clearSelection });
  useOpeningCamera({ camera, moveCamera, isSkipped: hasMoved || Boolean(route.params?.focus) });

  const viewBounds = useMemo(
    () => (camera.zoom < MIN_PLACE_ZOOM ? null : getViewBounds(camera, viewSize)),
    [camera, viewSize],
  );
  const counts = useMemo(
    () => viewBounds && placeIndex.countPlaces(viewBounds),
    [placeIndex, viewBounds],
  );
  const hint = getViewHint(counts, load.status);
  const hasSelection = selection.length > 0;
  const insets = hasSelection ? layout.placeInsets : layout.listInsets;
  const center = { lat: camera.lat, lon: camera.lon };

  async function showNearMe() {
    setIsLocationBannerShown(true);
    const devicePosition = await requestPosition();
    if (devicePosition) moveCamera({ ...devicePosition, zoom: NEAR_ME_ZOOM });
  }

  function suggestPlace(point) {
    const category = filters.categories.length === 1 ? filters.categories[0] : undefined;
    navigation.navigate('SuggestPlace', { point, category });
  }

  const openFilters = () => navigation.navigate('Filters', { bounds: viewBounds });
  const hintActions = {
    zoomIn: () => moveCamera({ ...center, zoom: MIN_PLACE_ZOOM + 1 }),
    failed: load.retry,
    sparse: () => suggestPlace(center),
    noMatch: openFilters,
  };

  return (
    <View style={styles.screen} onLayout={layout.handleLayout}>
      <BaseMap
        ref={mapRef}
        testID="amenity-map"
        initialCamera={initialCamera}
        insets={insets}
        onCameraChange={handleCameraChange}
        onPress={clearSelection}
        onLongPress={suggestPlace}
      >
        {position && <LocationDot position={position} />}
        <PinLayer
          placeIndex={placeIndex}
          camera={camera}
          size={size}
          selected={selection[0]}
          onPressPin={selectPin}
        />
      </BaseMap>
      <MapHeader
        isCompact={hasSelection}
        isOffline={load.status === 'offline'}
        onOpenSearch={() => navigation.navigate('Search', { near: center })}
        onOpenFilters={openFilters}
      >
        {isLocationBannerShown && (
          <LocationBanner onNearMe={showNearMe} onDismiss={() => setIsLocationBannerShown(false)} />
        )}
        {hint && <ViewHint hint={hint} onPress={hintActions[hint]} />}
      </MapHeader>
      <NearestSheet
        heights={layout.listHeights}
        isHidden={hasSelection}
        onIndexChange={layout.setListIndex}
        {...{ placeIndex, searchCamera, size, load, counts }}
        onSelect={selectPlace}
        onNearMe={showNearMe}
        onSuggest={() => suggestPlace(center)}
      />
      {hasSelection && (
        <PlaceSheet
          heights={layout.placeHeights}
          screenHeight={size.height}
          selection={selection}
          onSelect={selectPlace}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });

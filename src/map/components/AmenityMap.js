import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import BaseMap from '../../ui/map/BaseMap.js';
import { useCenterOnInsetChange } from '../hooks/useCenterOnInsetChange.js';
import { useFilters } from '../hooks/useFilters.js';
import { useLocationBanner } from '../hooks/useLocationBanner.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapLayout } from '../hooks/useMapLayout.js';
import { useMapRouteParams } from '../hooks/useMapRouteParams.js';
import { useOpeningCamera } from '../hooks/useOpeningCamera.js';
import { usePinSelection } from '../hooks/usePinSelection.js';
import { useViewPlaces } from '../hooks/useViewPlaces.js';
import LocationDot from '../layers/LocationDot.js';
import PinLayer from '../layers/PinLayer.js';
import { MIN_PLACE_ZOOM, NEAR_ME_ZOOM } from '../services/viewCells.js';
import MapHeader from './MapHeader.js';
import MapNotices from './MapNotices.js';
import NearestSheet from './NearestSheet.js';
import PlaceSheet from './PlaceSheet.js';

const ZOOM_IN_STEP = 5;
// Below this view height the location banner, which has the same action, overlaps the "Near me" button.
const MIN_HEIGHT_FOR_BANNER_AND_BUTTON = 220;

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
  const { bannerStatus, setIsDismissed } = useLocationBanner();
  const { load, placeIndex, nearest, bounds, counts, hint } = useViewPlaces(
    { camera, searchCamera },
    { size, viewSize },
  );
  useMapRouteParams(route.params, { moveCamera, selectPlace, clearSelection });
  useOpeningCamera({ camera, moveCamera, isSkipped: hasMoved || Boolean(route.params?.focus) });

  const hasSelection = selection.length > 0;
  const insets = hasSelection ? layout.placeInsets : layout.listInsets;
  useCenterOnInsetChange(mapRef, insets);
  const center = { lat: camera.lat, lon: camera.lon };

  async function showNearMe() {
    setIsDismissed(false);
    const devicePosition = await requestPosition();
    if (devicePosition) moveCamera({ ...devicePosition, zoom: NEAR_ME_ZOOM });
  }

  function suggestPlace(point) {
    const category = filters.categories.length === 1 ? filters.categories[0] : undefined;
    navigation.navigate('SuggestPlace', { point, category });
  }

  const openFilters = () => navigation.navigate('Filters', { bounds });
  const hintActions = {
    zoomIn: () =>
      moveCamera({ ...center, zoom: Math.min(MIN_PLACE_ZOOM + 1, camera.zoom + ZOOM_IN_STEP) }),
    failed: load.retry,
    sparse: () => suggestPlace(center),
    outOfView: () => selectPlace(nearest.items[0].place, nearest.items[0].category),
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
        <MapNotices
          bannerStatus={bannerStatus}
          hint={hint}
          onPressHint={hintActions[hint]}
          onNearMe={showNearMe}
          onDismiss={() => setIsDismissed(true)}
        />
      </MapHeader>
      <NearestSheet
        heights={layout.listHeights}
        isHidden={hasSelection}
        hasNearMeButton={!bannerStatus || viewSize.height >= MIN_HEIGHT_FOR_BANNER_AND_BUTTON}
        onIndexChange={layout.setListIndex}
        screenHeight={size.height}
        nearest={nearest}
        load={load}
        counts={counts}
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

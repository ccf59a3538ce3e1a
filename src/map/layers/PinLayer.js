import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useFavouriteIds } from '../../favourites/hooks/useFavouriteIds.js';
import { createPinGrid, MIN_PIN_DISTANCE } from '../services/createPinGrid.js';
import { getMatchPlace } from '../services/createPlaceIndex.js';
import { MIN_PLACE_ZOOM } from '../services/viewCells.js';
import { getViewBounds, isPointInBounds } from '../viewport.js';
import ClusterPin from './ClusterPin.js';
import PlacePin from './PlacePin.js';

const SELECTED_PIN_AREA = { width: 2 * MIN_PIN_DISTANCE, height: 2 * MIN_PIN_DISTANCE };

/**
 * The pins of a view, and the grown pin of `selected` ({ place, category }). Markers receive only
 * values that are equal while they look the same, so a pan or a chip re-renders few of them.
 */
export default function PinLayer({ placeIndex, camera, size, selected, onPressPin }) {
  const favouriteIds = useFavouriteIds();
  const pinGrid = useMemo(() => createPinGrid(placeIndex), [placeIndex]);
  const pins = useMemo(
    () => (camera.zoom < MIN_PLACE_ZOOM ? [] : pinGrid.getPins(camera, size)),
    [pinGrid, camera, size],
  );

  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { pins, onPressPin };
  });
  const handlePress = useCallback((pinKey) => {
    const pin = latestRef.current.pins.find(({ key }) => key === pinKey);
    if (pin) latestRef.current.onPressPin(pin);
  }, []);

  const coveredBounds =
    selected && getViewBounds({ ...selected.place, zoom: camera.zoom }, SELECTED_PIN_AREA);
  const visiblePins = selected
    ? pins.filter((pin) => !isPointInBounds(pin.match, coveredBounds))
    : pins;

  function renderPin({ key, match, secondCategory, count }) {
    const { lat, lon, category } = match;
    if (count > 1) {
      return (
        <ClusterPin
          key={key}
          pinKey={key}
          lat={lat}
          lon={lon}
          category={category}
          secondCategory={secondCategory}
          count={count}
          onPress={handlePress}
        />
      );
    }
    const place = getMatchPlace(match);
    return (
      <PlacePin
        key={key}
        pinKey={key}
        place={place}
        category={category}
        isFavourite={favouriteIds.has(place.id)}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      {visiblePins.map(renderPin)}
      {selected && (
        <PlacePin
          key={selected.place.id}
          {...selected}
          isSelected
          isFavourite={favouriteIds.has(selected.place.id)}
        />
      )}
    </>
  );
}

import isEqual from 'lodash.isequal';
import { useEffect, useState } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';

export const AMENITY_CATEGORIES = ['toilet', 'water'];
export const AMENITY_RADIUS_METERS = 2000;

const PENDING_AMENITIES = { status: 'loading' };

function getPointKey({ lat, lon }) {
  return `${lat},${lon}`;
}

async function findAmenities(placeRepository, point, status) {
  const amenities = { status };
  for (const category of AMENITY_CATEGORIES) {
    const options = { category, radiusMeters: AMENITY_RADIUS_METERS };
    [amenities[category]] = await placeRepository.findPlacesNear(point, options);
  }
  return amenities;
}

/** An unchanged entry keeps its identity, and a provisional one never replaces a result. */
function mergeEntries(amenitiesByPoint, entries) {
  const changedEntries = entries.filter(([key, amenities]) => {
    const previous = amenitiesByPoint[key];
    return !previous || (amenities.status !== 'loading' && !isEqual(previous, amenities));
  });
  if (changedEntries.length === 0) return amenitiesByPoint;
  return { ...amenitiesByPoint, ...Object.fromEntries(changedEntries) };
}

/**
 * Loads the places around the memoised array `points`, and returns `getAmenities(point)`, which
 * gives `{ status, toilet, water }`. A category is `{ place, distanceMeters }`, or undefined when
 * none was found; only the status 'loaded' means that none exists within the radius.
 */
export function useNearestAmenities(points) {
  const { placeRepository } = useServices();
  const isConnected = useIsConnected();
  const [amenitiesByPoint, setAmenitiesByPoint] = useState({});

  useEffect(() => {
    let isCurrent = true;

    async function updateAmenities(status) {
      const entries = await Promise.all(
        points.map(async (point) => [
          getPointKey(point),
          await findAmenities(placeRepository, point, status),
        ]),
      );
      if (isCurrent) setAmenitiesByPoint((previous) => mergeEntries(previous, entries));
    }

    // What is on the device shows first, since an unreachable server answers only by a timeout.
    async function loadAmenities() {
      await updateAmenities('loading');
      if (!isCurrent) return;
      const options = { radiusMeters: AMENITY_RADIUS_METERS };
      await updateAmenities(await placeRepository.loadAround(points, options));
    }

    loadAmenities().catch(console.warn);
    return () => {
      isCurrent = false;
    };
  }, [points, placeRepository, isConnected]);

  return (point) => amenitiesByPoint[getPointKey(point)] ?? PENDING_AMENITIES;
}

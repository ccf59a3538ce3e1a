const COORDINATE_SCALE = 1e7;

function roundCoordinate(degrees) {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function getRingArea(ring) {
  const [originLon, originLat] = ring[0];
  const doubledArea = ring.slice(1).reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = ring[index];
    return (
      sum +
      (previousLon - originLon) * (lat - originLat) -
      (lon - originLon) * (previousLat - originLat)
    );
  }, 0);
  return Math.abs(doubledArea) / 2;
}

/** Returns the latitude nearest to the middle of the polygon that passes through no vertex. */
function getScanLatitude(rings) {
  const latitudes = [...new Set(rings.flat().map(([, lat]) => lat))].sort((a, b) => a - b);
  const middleLat = (latitudes[0] + latitudes.at(-1)) / 2;
  const northIndex = latitudes.findIndex((lat) => lat > middleLat);
  return (latitudes[northIndex - 1] + latitudes[northIndex]) / 2;
}

function listCrossingLongitudes(ring, scanLat) {
  return ring.slice(1).flatMap(([toLon, toLat], index) => {
    const [fromLon, fromLat] = ring[index];
    if (fromLat > scanLat === toLat > scanLat) return [];
    return [fromLon + ((scanLat - fromLat) / (toLat - fromLat)) * (toLon - fromLon)];
  });
}

/**
 * Returns a point of a GeoJSON Point or MultiPolygon, or null when it has no area. A centroid can
 * lie in a courtyard or outside an L shape, so this takes the middle of the widest section of a
 * horizontal line through the largest polygon.
 */
export function getInteriorPoint({ type, coordinates }) {
  if (type === 'Point') return { lat: coordinates[1], lon: coordinates[0] };

  const [rings] = [...coordinates].sort((a, b) => getRingArea(b[0]) - getRingArea(a[0]));
  const scanLat = getScanLatitude(rings);
  const crossings = rings.flatMap((ring) => listCrossingLongitudes(ring, scanLat));
  crossings.sort((a, b) => a - b);
  const [widestSection] = crossings
    .flatMap((west, index) => (index % 2 === 0 ? [{ west, east: crossings[index + 1] }] : []))
    .sort((a, b) => b.east - b.west - (a.east - a.west));
  if (!widestSection) return null;
  const lon = (widestSection.west + widestSection.east) / 2;
  return { lat: roundCoordinate(scanLat), lon: roundCoordinate(lon) };
}

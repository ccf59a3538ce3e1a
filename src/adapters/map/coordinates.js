import { normalizeLongitude } from '../../../functions/domain/geometry.js';

const TILE_SIZE = 256;

export function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function toPoint({ latitude, longitude }) {
  return { lat: latitude, lon: normalizeLongitude(longitude) };
}

/**
 * Returns the camera of a react-native-maps `region` that is `width` points wide. Across the
 * antimeridian, Android reports a negative `longitudeDelta` and iOS a centre beyond 180.
 */
export function toCamera(region, width) {
  const lonSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const zoom = Math.log2((360 * width) / (TILE_SIZE * lonSpan));
  // Rounding keeps a camera that was moved to zoom 12 from reporting 11.998.
  return { ...toPoint(region), zoom: Math.round(zoom * 100) / 100 };
}

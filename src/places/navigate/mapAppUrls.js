import { formatDegrees } from '../../../functions/domain/coordinates.js';

// A destination is { lat, lon, name }; name is optional.

function formatPair({ lat, lon }) {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

// Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
function encodeName(name) {
  return encodeURIComponent(name ?? '')
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
}

/** Returns the URI that Android resolves to its map apps. Without `q`, most show no marker. */
export function createGeoUri(destination) {
  const pair = formatPair(destination);
  const label = destination.name ? `(${encodeName(destination.name)})` : '';
  return `geo:${pair}?q=${pair}${label}`;
}

/**
 * iOS has no handler for geo: URIs, so each app is opened by its own URL. Every `scheme` must be
 * listed in LSApplicationQueriesSchemes. Apple Maps needs no check: without it, its website opens.
 */
export const IOS_MAP_APPS = [
  {
    name: 'Apple Maps',
    createUrl: (destination) => `https://maps.apple.com/?daddr=${formatPair(destination)}`,
  },
  {
    name: 'Google Maps',
    scheme: 'comgooglemaps',
    createUrl: (destination) =>
      `https://www.google.com/maps/dir/?api=1&destination=${formatPair(destination)}`,
  },
  {
    name: 'Waze',
    scheme: 'waze',
    createUrl: (destination) => `https://waze.com/ul?ll=${formatPair(destination)}&navigate=yes`,
  },
  {
    name: 'Organic Maps',
    scheme: 'om',
    createUrl: (destination) =>
      `om://map?v=1&ll=${formatPair(destination)}&n=${encodeName(destination.name)}`,
  },
  {
    name: 'OsmAnd',
    scheme: 'osmandmaps',
    createUrl: ({ lat, lon }) =>
      `osmandmaps://?lat=${formatDegrees(lat)}&lon=${formatDegrees(lon)}`,
  },
];

import { getRouteShape } from '../domain/routeShape.js';
import { html } from './html.js';

const BOX = { width: 360, height: 270, padding: 32 };
const MARKER_RADIUS = 11;
// Beyond this count the markers are spaced out, or they would hide the line.
const DENSE_STOP_COUNT = 25;

/** Returns the markers that do not cover an earlier one. The last stop ranks second. */
function selectNumberedMarkers(markers) {
  const minDistance = MARKER_RADIUS * (markers.length > DENSE_STOP_COUNT ? 5 : 2);
  const selectedMarkers = [];
  for (const marker of [markers[0], markers.at(-1), ...markers]) {
    const isClear = selectedMarkers.every(
      ({ x, y }) => Math.hypot(x - marker.x, y - marker.y) >= minDistance,
    );
    if (isClear) selectedMarkers.push(marker);
  }
  return selectedMarkers;
}

function renderMarker({ x, y, number }, { formatInteger }) {
  return html`<g transform="translate(${x} ${y})">
    <circle r="${MARKER_RADIUS}" /><text dy=".35em">${formatInteger(number)}</text>
  </g>`;
}

/** Returns an SVG of the straight lines between non-empty `stops`, north up. */
export function renderRouteSketch(stops, localizer) {
  const markers = getRouteShape(stops, BOX).map(({ x, y }, index) => ({
    x: Math.round(x),
    y: Math.round(y),
    number: index + 1,
  }));
  const positions = markers.map(({ x, y }) => `${x},${y}`);
  // A segment of length zero with round caps draws a dot.
  const dotPath = positions.map((position) => `M${position}h0`).join('');

  return html`<svg
    class="sketch"
    viewBox="0 0 ${BOX.width} ${BOX.height}"
    role="img"
    aria-label="${localizer.t('trip.sketch')}"
  >
    <polyline points="${positions.join(' ')}" />
    <path d="${dotPath}" />
    ${selectNumberedMarkers(markers).map((marker) => renderMarker(marker, localizer))}
  </svg>`;
}

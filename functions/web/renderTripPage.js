import { getTripTotals, groupStopsByDay } from '../domain/itinerary.js';
import { getPublicUrl } from '../sharing/params.js';
import { html } from './html.js';
import { renderIcon } from './icons.js';
import { renderDocument } from './renderDocument.js';
import { renderRouteSketch } from './renderRouteSketch.js';

// Opens the Google Maps app where it is installed, and its website elsewhere.
function getMapUrl({ lat, lon }) {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lon.toFixed(6)}`;
}

function renderCost(cost, { currency }, { formatMoney }) {
  return cost !== null && html`<span class="cost">${formatMoney(cost, currency)}</span>`;
}

function renderStop({ stop, number, distanceToNextMeters }, trip, localizer) {
  const { t, formatInteger, formatDistance } = localizer;
  const hasLeg = distanceToNextMeters !== null;
  return html`<li>
    <span class="number">${formatInteger(number)}</span>
    <div class="card stop">
      <h3><bdi>${stop.name}</bdi></h3>
      ${renderCost(stop.estCost, trip, localizer)}
      <a href="${getMapUrl(stop)}" aria-label="${t('trip.mapOf', { name: stop.name })}"
        >${t('trip.map')}</a
      >
      <small class="coordinates" dir="ltr">${stop.lat.toFixed(5)}, ${stop.lon.toFixed(5)}</small>
      ${stop.note && html`<p class="note" dir="auto">${stop.note}</p>`}
    </div>
    ${hasLeg && html`<span class="leg">${formatDistance(distanceToNextMeters)}</span>`}
  </li>`;
}

function renderDays(trip, localizer) {
  const { t, formatDay } = localizer;
  if (trip.stops.length === 0) return html`<p class="card empty">${t('trip.empty')}</p>`;

  const undatedHeading = trip.stops.some((stop) => stop.date) ? t('trip.noDate') : t('trip.stops');
  return groupStopsByDay(trip.stops).map(
    ({ date, totalCost, entries }) =>
      html`<section>
        <h2 class="day">
          ${date ? formatDay(date) : undatedHeading} ${renderCost(totalCost, trip, localizer)}
        </h2>
        <ol class="timeline">
          ${entries.map((entry) => renderStop(entry, trip, localizer))}
        </ol>
      </section>`,
  );
}

function renderTotals(trip, { t, formatInteger, formatDistance, formatMoney }) {
  const { stopCount, distanceMeters, totalCost } = getTripTotals(trip.stops);
  const totals = [
    [formatInteger(stopCount), t('trip.stops')],
    [formatDistance(distanceMeters), t('trip.straightLine')],
    ...(totalCost === null ? [] : [[formatMoney(totalCost, trip.currency), t('trip.estimated')]]),
  ];
  return html`<ul class="card totals">
    ${totals.map(([value, label]) => html`<li><b>${value}</b> ${label}</li>`)}
  </ul>`;
}

/** Returns the page for the result of `readPublicTrip`. */
export function renderTripPage(trip, token, localizer) {
  const { t, formatTripDates } = localizer;
  const dates = formatTripDates(trip);
  const hasStops = trip.stops.length > 0;
  const gpxButton = html`<a class="button tonal" href="${getPublicUrl(`/gpx/${token}`)}"
    >${renderIcon('download')}${t('trip.downloadGpx')}</a
  >`;

  const content = html`<main class="trip">
    <div class="summary">
      ${hasStops && renderRouteSketch(trip.stops, localizer)}
      <h1><bdi>${trip.title}</bdi></h1>
      ${dates && html`<p class="muted">${dates}</p>`} ${hasStops && renderTotals(trip, localizer)}
      <div class="actions">
        <a class="button" href="wayside://t/${token}">${t('site.openApp')}</a>
        ${hasStops && gpxButton}
      </div>
    </div>
    <div class="days">
      ${trip.notes && html`<p class="card note" dir="auto">${trip.notes}</p>`}
      ${renderDays(trip, localizer)}
    </div>
  </main>`;

  const stopCount = t('trip.stopCount', { count: trip.stops.length });
  const description = [dates, stopCount].filter(Boolean).join(' · ');
  return renderDocument({ title: trip.title, description, content }, localizer);
}

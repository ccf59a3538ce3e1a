import { compareStops } from '../domain/trip.js';

/**
 * Returns all that a link reader may see of a trip that `findLinkedTrip` found. The app, the page
 * and the GPX file are all built from this allow-list.
 */
export async function readPublicTrip({ tripReference, trip, includesCosts }) {
  const stopQuery = tripReference.collection('stops').where('deletedAt', '==', null);
  const stops = (await stopQuery.get()).docs.map((document) => document.data());

  return {
    title: trip.title,
    notes: trip.notes,
    startDate: trip.startDate,
    endDate: trip.endDate,
    currency: trip.currency,
    stops: stops.sort(compareStops).map((stop) => ({
      placeId: stop.placeId,
      name: stop.name,
      lat: stop.lat,
      lon: stop.lon,
      date: stop.date,
      note: stop.note,
      estCost: includesCosts ? stop.estCost : null,
    })),
  };
}

// Long enough for a cold start of the function on a weak signal.
const SEARCH_TIMEOUT_MS = 20_000;

// Ranking needs the area, not the traveler's exact position. This is about a kilometre.
function coarsenPoint({ lat, lon }) {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/**
 * Returns the app's geocoder. `search({ query, near, language })` resolves with the towns and
 * places that match, best first, in the shape described in searchResults.js. `near` may be null.
 */
export function createCatalogueGeocoder(backend) {
  return {
    async search({ query, near, language }) {
      const request = { query, language, ...(near && { origin: coarsenPoint(near) }) };
      const { results } = await backend.callFunction('searchCatalogue', request, {
        timeoutMs: SEARCH_TIMEOUT_MS,
      });
      return results;
    },
  };
}

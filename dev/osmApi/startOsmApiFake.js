import { createOsmApiFake } from './createOsmApiFake.js';

/** Starts the fake OpenStreetMap API and returns the settings that point the functions at it. */
export async function startOsmApiFake({ addCleanup }) {
  const { url, accessToken, close } = await createOsmApiFake();
  addCleanup(close);
  return {
    functionParams: { OSM_API_URL: url, OSM_WEBSITE_URL: url },
    functionSecrets: { OSM_ACCESS_TOKEN: accessToken },
  };
}

import { SAMPLE_TOWN_CENTER } from '../../sampleTown/layout.js';

const FIELD_LABEL = 'Search a town or place';
const DEVICE = { permission: 'granted', position: SAMPLE_TOWN_CENTER };

export async function searchFor(preview, query) {
  await preview.press(FIELD_LABEL);
  await preview.typeText(FIELD_LABEL, query);
}

async function addRecentSearches(preview) {
  for (const name of ['Oberau', 'Tannwies', 'Camping Seebrück']) {
    await searchFor(preview, name.toLowerCase());
    await preview.pressText(name);
  }
  await preview.press('Close');
}

function createScene(name, { query, network, expectedText, hasHistory }) {
  return {
    name: `search-${name}`,
    device: DEVICE,
    async prepare(preview) {
      if (hasHistory) await addRecentSearches(preview);
      if (network) await preview.setNetwork(network);
      await searchFor(preview, query);
      if (expectedText) await preview.waitForText(expectedText);
    },
  };
}

export const SCENES = [
  createScene('first-use', { query: '', expectedText: 'Show on map' }),
  createScene('recent', { query: '', hasHistory: true, expectedText: 'Recent' }),
  createScene('loading', { query: 'linden', network: 'stalled' }),
  createScene('results', { query: 'linden', expectedText: 'Lindenfurt' }),
  createScene('category', { query: 'toilet', expectedText: 'Market Hall toilets' }),
  createScene('coordinates', { query: `47°36'30"N 9°54'10"E`, expectedText: 'Coordinates' }),
  createScene('no-matches', { query: 'xylophone', expectedText: 'No matches' }),
  createScene('too-long', { query: 'linden '.repeat(20), expectedText: /too long/ }),
  createScene('error', { query: 'linden', network: 'unreachable', expectedText: 'Retry' }),
  createScene('offline', {
    query: 'ober',
    hasHistory: true,
    network: 'offline',
    expectedText: 'Oberau',
  }),
];

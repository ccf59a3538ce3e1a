import { SAMPLE_TOWN_CENTER } from '../../sampleTown/layout.js';
import { searchFor } from './search.js';

/** Returns the given UTC time on the next day with weekdayIndex, which is 0 for Sunday. */
function getNextTimeMs(weekdayIndex, hour, minute = 0) {
  const date = new Date();
  const dayCount = (weekdayIndex - date.getUTCDay() + 7) % 7;
  return date.setUTCHours(dayCount * 24 + hour, minute, 0, 0);
}

const TUESDAY_NOON_MS = getNextTimeMs(2, 11);

function createScene(name, { query, title = query, isSheet, device, finish }) {
  return {
    name: `place-${name}`,
    device: {
      permission: 'granted',
      position: SAMPLE_TOWN_CENTER,
      timeMs: TUESDAY_NOON_MS,
      ...device,
    },
    async prepare(preview) {
      await searchFor(preview, query);
      await preview.pressText(title);
      await preview.waitForText('All details');
      if (!isSheet) {
        await preview.page.getByRole('button', { name: 'All details' }).dispatchEvent('click');
        await preview.waitForText('Copy coordinates');
      }
      await finish?.(preview);
    },
  };
}

export const SCENES = [
  createScene('sheet', { query: 'Market Hall toilets', isSheet: true }),
  createScene('detail', { query: 'Market Hall toilets' }),
  createScene('detail-closed-no-position', {
    query: 'Market Hall toilets',
    device: { timeMs: getNextTimeMs(0, 11), permission: 'blocked', position: null },
    finish: (preview) => preview.scrollToText('Suggest correction'),
  }),
  createScene('detail-hosted', { query: 'City Library', title: 'Toilet in City Library' }),
  createScene('detail-campsite', { query: 'Camping Seebrück' }),
  createScene('detail-fuel', { query: 'Tankstelle', title: /Tankstelle$/ }),
  createScene('detail-unknown', { query: 'Klinikum Lindenfurt' }),
  createScene('detail-no-map-app', {
    query: 'Market Hall toilets',
    device: { urlSchemes: [] },
    finish: (preview) => preview.press('Navigate'),
  }),
];

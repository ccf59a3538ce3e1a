import { readFile } from 'node:fs/promises';
import { launchChromium } from '../../dev/backend/launchChromium.js';
import { createLinkedTrip, seedInvitation } from '../support/sharing.js';
import { addTeardown } from '../support/teardown.js';

const BASE_URL = process.env.PUBLIC_BASE_URL;
const MARKUP = '"><img src=x onerror=alert(1)></title><script>alert(1)</script>';
const TRIP = {
  startDate: '2027-05-14',
  endDate: '2027-05-15',
  stops: [
    { name: 'Harbour', date: '2027-05-14', note: 'Ferry at nine', estCost: 10 },
    { name: 'Castle', date: '2027-05-14', estCost: 20.5, lat: 47.7 },
    { name: 'Campsite', date: '2027-05-15', lat: 47.75, lon: 10 },
  ],
};

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function openPage(url, options) {
  const page = await browser.newPage({ locale: 'en-IE', ...options });
  addTeardown(() => page.close());
  const requestedUrls = [];
  const consoleMessages = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  page.on('console', (message) => consoleMessages.push(message.text()));
  const response = await page.goto(url);
  return { page, response, requestedUrls, consoleMessages };
}

function getBackgroundColor(page) {
  return page.evaluate('getComputedStyle(document.body).backgroundColor');
}

describe('the trip page', () => {
  let trip;
  beforeAll(async () => {
    trip = await createLinkedTrip({ ...TRIP, includesCosts: true });
  });

  test('shows the days, the stops and the totals', async () => {
    const { page } = await openPage(trip.url);

    expect(await page.locator('h1').innerText()).toBe('Lake weekend');
    expect(await page.locator('h2').allInnerTexts()).toEqual([
      expect.stringMatching(/^Fri,? 14 May\s+€30\.50$/),
      expect.stringMatching(/^Sat,? 15 May$/),
    ]);
    expect(await page.locator('h3').allInnerTexts()).toEqual(['Harbour', 'Castle', 'Campsite']);
    expect(await page.locator('.totals b').allInnerTexts()).toEqual(['3', '20 km', '€30.50']);
  });

  test('draws a numbered marker for each stop', async () => {
    const { page } = await openPage(trip.url);

    const numbers = await page.getByRole('img').locator('text').allTextContents();

    expect(numbers.sort()).toEqual(['1', '2', '3']);
  });

  test('links to the app and to a map of each stop', async () => {
    const { page } = await openPage(trip.url);
    const getTarget = (name) => page.getByRole('link', { name }).getAttribute('href');

    expect(await getTarget('Open in Wayside')).toBe(`wayside://t/${trip.token}`);
    expect(await getTarget('Map of Castle')).toMatch(/query=47\.700000,9\.900000$/);
  });

  test('has link preview tags', async () => {
    const { page } = await openPage(trip.url);
    const getContent = (name) => page.locator(`meta[property="${name}"]`).getAttribute('content');

    expect(await getContent('og:title')).toBe('Lake weekend');
    expect(await getContent('og:description')).toMatch(/15 May 2027 · 3 stops$/);
    const imageResponse = await fetch(await getContent('og:image'));
    expect(imageResponse.headers.get('content-type')).toBe('image/png');
  });

  test('makes one request and violates no policy', async () => {
    const { requestedUrls, consoleMessages } = await openPage(trip.url);

    expect(requestedUrls).toEqual([trip.url]);
    expect(consoleMessages).toEqual([]);
  });

  test('follows the colour scheme', async () => {
    const { page } = await openPage(trip.url, { colorScheme: 'light' });
    expect(await getBackgroundColor(page)).toBe('rgb(246, 247, 249)');

    await page.emulateMedia({ colorScheme: 'dark' });

    expect(await getBackgroundColor(page)).toBe('rgb(16, 16, 20)');
  });

  test('prints dark text and no buttons, also from the dark scheme', async () => {
    const { page } = await openPage(trip.url, { colorScheme: 'dark' });

    await page.emulateMedia({ media: 'print' });

    expect(await page.evaluate('getComputedStyle(document.body).color')).toBe('rgb(17, 19, 24)');
    expect(await getBackgroundColor(page)).toBe('rgb(255, 255, 255)');
    expect(await page.getByRole('link').count()).toBe(0);
  });

  test("uses the reader's date order and unit", async () => {
    const { page } = await openPage(trip.url, { locale: 'en-US' });

    expect(await page.locator('main').innerText()).toMatch(/Fri, May 14[^]*6\.9 mi/);
  });

  test.each(['t', 'gpx'])(
    '/%s/ forbids scripts, referrers, indexing and caching',
    async (prefix) => {
      const response = await fetch(`${BASE_URL}/${prefix}/${trip.token}`);

      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex',
        'cache-control': 'no-store',
      });
    },
  );
});

test('the page and the GPX file hold no address, id or hidden cost', async () => {
  const { owner, tripId, token } = await createLinkedTrip({ stops: [{ estCost: 987.65 }] });
  await seedInvitation(tripId, 'guest@example.com');

  for (const prefix of ['t', 'gpx']) {
    const body = await (await fetch(`${BASE_URL}/${prefix}/${token}`)).text();
    expect(body).toContain('Stop 1');
    for (const secret of ['@example.com', owner.uid, tripId, '987.65']) {
      expect(body).not.toContain(secret);
    }
  }
});

test("travelers' markup stays text", async () => {
  const { url } = await createLinkedTrip({
    title: MARKUP,
    notes: MARKUP,
    stops: [{ name: MARKUP, note: MARKUP }],
  });

  const { page } = await openPage(url);

  expect(await page.locator('script, img').count()).toBe(0);
  expect(await page.locator('h1, h3, .note').allInnerTexts()).toEqual(Array(4).fill(MARKUP));
  expect(await page.title()).toBe(`${MARKUP} · Wayside`);
});

test('the GPX download has the stops and a safe file name', async () => {
  const { url } = await createLinkedTrip({
    title: '../Köln "tour"\r\n東京',
    stops: [{ name: 'Bed & Bike <3' }],
  });
  const { page } = await openPage(url);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download GPX' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('Köln tour 東京.gpx');
  expect(await readFile(await download.path(), 'utf8')).toContain('Bed &amp; Bike &lt;3');
});

test('long words do not overflow a 320-pixel screen', async () => {
  const word = 'W'.repeat(100);
  const stops = [{ name: word, note: word, estCost: 999_999_999 }];
  const { url } = await createLinkedTrip({ title: word, notes: word, stops, includesCosts: true });

  const { page } = await openPage(url, { viewport: { width: 320, height: 640 } });

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test('twenty stops with notes and costs take less than 30 kB', async () => {
  const stops = Array.from({ length: 20 }, (_, index) => ({
    name: `Lakeside campsite number ${index}`,
    date: `2027-05-${10 + index}`,
    note: 'Reception closes at eight. Ask for a pitch by the water, and for shower tokens.',
    estCost: 24.5,
  }));
  const { url } = await createLinkedTrip({ stops, includesCosts: true });

  const body = await (await fetch(url)).arrayBuffer();

  expect(body.byteLength).toBeLessThan(30_000);
});

test('a trip without stops says so', async () => {
  const { page } = await openPage((await createLinkedTrip()).url);

  expect(await page.locator('main').innerText()).toContain('This trip has no stops yet.');
});

test('a reload after revocation shows no copy of the trip', async () => {
  const { owner, tripId, url } = await createLinkedTrip(TRIP);
  const { page } = await openPage(url);

  await owner.callFunction('updateShareLink', { tripId, isEnabled: false });
  await page.goto(url);

  expect(await page.locator('h1').innerText()).toBe('Link no longer valid');
});

test.each(['/privacy', '/delete-account'])('%s names the operator and a contact', async (path) => {
  const { page } = await openPage(BASE_URL + path);

  expect(await page.locator('main').innerText()).toMatch(/Example Operator[^]*privacy@example/);
});

test("the invitation mail's page opens the Trips tab", async () => {
  const { page } = await openPage(`${BASE_URL}/invitation`);

  const link = page.getByRole('link', { name: 'Open in Wayside' });

  expect(await link.getAttribute('href')).toBe('wayside://trips');
});

test.each([
  ['assetlinks.json', [{ target: { package_name: 'app.wayside.mobile' } }]],
  [
    'apple-app-site-association',
    { applinks: { details: [{ appIDs: ['EXAMPLE123.app.wayside.mobile'] }] } },
  ],
])('/.well-known/%s names the app', async (fileName, expectedContent) => {
  const response = await fetch(`${BASE_URL}/.well-known/${fileName}`);

  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await response.json()).toMatchObject(expectedContent);
});

test.each([
  ['GET', '/unknown', 404],
  ['POST', '/privacy', 405],
])('%s %s answers %i', async (method, path, status) => {
  expect(await fetch(BASE_URL + path, { method })).toHaveProperty('status', status);
});

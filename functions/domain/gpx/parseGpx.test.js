import fc from 'fast-check';
import { MAX_GPX_BYTE_COUNT, parseGpx } from './parseGpx.js';
import { getGpxFileName, serializeGpx } from './serializeGpx.js';

function parseText(text) {
  return parseGpx(Buffer.from(text));
}

function parseFragment(fragment) {
  return parseText(`<gpx>${fragment}</gpx>`);
}

function createWaypoint(children = '') {
  return `<wpt lat="1" lon="2">${children}</wpt>`;
}

function createTrack(pointCount, getChildren = () => '<ele>400</ele>') {
  const points = Array.from(
    { length: pointCount },
    (_, index) => `<trkpt lat="${index}" lon="9">${getChildren(index)}</trkpt>`,
  );
  return `<trk><trkseg>${points.join('\n')}</trkseg></trk>`;
}

function expectError(parse, expected) {
  expect(parse).toThrow(expect.objectContaining(expected));
}

describe('names and notes', () => {
  test.each([
    ['<name><![CDATA[Bed & Bike <3]]></name>', 'Bed & Bike <3'],
    ['<name>Camp <![CDATA[& Bike]]></name>', 'Camp & Bike'],
    ['<name>Z&#252;rich &#x1F690;</name>', 'Zürich 🚐'],
    ['<name>&lt;b&gt; &amp;amp; &quot;&apos;</name>', '<b> &amp; "\''],
    ['<name xml:lang="de">\n  Köln\n</name>', 'Köln'],
    ['<name> </name>', 'Waypoint 1'],
    ...['007', '1.10', '1E5', '0', 'true'].map((name) => [`<name>${name}</name>`, name]),
  ])('%s is the name %s', (element, name) => {
    expect(parseFragment(createWaypoint(element)).waypoints[0].name).toBe(name);
  });

  test.each([
    ['<cmt>Gate shuts at 21:00</cmt><desc>Pitch 4</desc>', 'Gate shuts at 21:00\nPitch 4'],
    ['<desc>Open <b class="x">daily</b> 9-5<br/>Fee</desc>', 'Open daily 9-5\nFee'],
    ['<desc><p>Pitch 4</p><p>10 EUR</p></desc>', 'Pitch 4\n10 EUR'],
    ['<cmt>Pitch 4</cmt><desc>Pitch 4</desc>', 'Pitch 4'],
    [`<desc><![CDATA[${createTrack(4)}]]></desc>`, createTrack(4)],
  ])('%j gives its note', (elements, note) => {
    expect(parseFragment(createWaypoint(elements)).waypoints[0].note).toBe(note);
  });

  test('the caller names unnamed waypoints', () => {
    const bytes = Buffer.from(`<gpx>${createWaypoint()}</gpx>`);

    const { waypoints } = parseGpx(bytes, { getDefaultName: (number) => `Wegpunkt ${number}` });

    expect(waypoints[0].name).toBe('Wegpunkt 1');
  });
});

describe('encodings and namespaces', () => {
  const createDocument = (encoding) =>
    `<?xml version="1.0" encoding="${encoding}"?><gpx>${createWaypoint('<name>Köln</name>')}</gpx>`;

  test('a byte order mark is skipped', () => {
    expect(parseText('\uFEFF<gpx><wpt lat="1" lon="2"/></gpx>').waypoints).toEqual([
      { name: 'Waypoint 1', lat: 1, lon: 2, note: '' },
    ]);
  });

  test.each([
    ['ISO-8859-1', Buffer.from(createDocument('ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(`\uFEFF${createDocument('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${createDocument('UTF-16')}`, 'utf16le').swap16()],
    ['UTF-8 after a blank line', Buffer.from(`\n${createDocument('UTF-8')}`)],
  ])('%s is read', (_encoding, bytes) => {
    expect(parseGpx(bytes).waypoints[0].name).toBe('Köln');
  });

  test('bytes that contradict the declaration give an error that names the encoding', () => {
    const bytes = Buffer.from(createDocument('UTF-8'), 'latin1');

    expectError(() => parseGpx(bytes), {
      code: 'invalid-encoding',
      details: { encoding: 'UTF-8' },
    });
  });

  test('the charset of HTML in a description is ignored', () => {
    const description = '<desc><![CDATA[<html><meta charset="ISO-8859-1">]]></desc>';

    const { waypoints } = parseFragment(createWaypoint(`${description}<name>Köln</name>`));

    expect(waypoints[0].name).toBe('Köln');
  });

  test('a namespace prefix is ignored', () => {
    const text =
      '<g:gpx xmlns:g="urn:gpx"><g:wpt lat="1" lon="2"><g:name>Pier</g:name></g:wpt></g:gpx>';

    expect(parseText(text).waypoints[0].name).toBe('Pier');
  });
});

describe('coordinates', () => {
  test.each([
    ['lat="200" lon="2"', 'invalid-latitude', '200'],
    ['lat="46,5" lon="2"', 'invalid-latitude', '46,5'],
    ['lat="0x10" lon="2"', 'invalid-latitude', '0x10'],
    ['lat="1" lon="-180.1"', 'invalid-longitude', '-180.1'],
    ['lat="" lon="2"', 'missing-coordinates', null],
    ['', 'missing-coordinates', null],
  ])('<wpt %s/> is skipped as %s', (attributes, reason, value) => {
    const { waypoints, skippedWaypoints } = parseFragment(
      `${createWaypoint()}<wpt ${attributes}/>`,
    );

    expect(waypoints).toHaveLength(1);
    expect(skippedWaypoints).toEqual([{ name: 'Waypoint 2', reason, value }]);
  });

  test.each([
    ['lat="0" lon="0"', 0, 0],
    ['lat=" -90 " lon="+180"', -90, 180],
    ['lat=".5" lon="9.2E-7"', 0.5, 9.2e-7],
  ])('<wpt %s/> is valid', (attributes, lat, lon) => {
    expect(parseFragment(`<wpt ${attributes}/>`).waypoints).toMatchObject([{ lat, lon }]);
  });
});

describe('a file without waypoints', () => {
  test('gives its route points in order', () => {
    const points = [3, 1, 2].map((lat) => `<rtept lat="${lat}" lon="9"/>`).join('');

    expect(parseFragment(`<rte><name>Coast</name>${points}</rte>${createTrack(5)}`)).toMatchObject({
      source: 'route',
      title: 'Coast',
      waypoints: [{ lat: 3 }, { lat: 1 }, { lat: 2 }],
    });
  });

  test('gives the start of its first track and the end of its last', () => {
    expect(parseFragment(createTrack(5) + createTrack(30))).toMatchObject({
      source: 'track',
      waypoints: [{ lat: 0 }, { lat: 29 }],
    });
  });

  test('gives a track of one point once', () => {
    expect(parseFragment(createTrack(1)).waypoints).toHaveLength(1);
  });
});

describe('refusals', () => {
  test.each([
    ['empty', ''],
    ['empty', ' \n'],
    ['not-gpx', 'name,lat,lon'],
    ['not-gpx', '<kml><Placemark/></kml>'],
    ['not-gpx', `<html><gpx>${createWaypoint()}</gpx></html>`],
    ['no-points', '<gpx/>'],
    ['truncated', `<gpx>${createWaypoint()}<wpt lat="1" lon="2"><name>Pi`],
  ])('%s for %j', (code, text) => {
    expectError(() => parseText(text), { code });
  });

  test('a bare ampersand is malformed at its line', () => {
    const text = `\n\n<gpx>\n${createWaypoint('<name>Fish & Chips</name>')}</gpx>`;

    expectError(() => parseText(text), { code: 'malformed', details: { line: 4 } });
  });

  test.each(['<ele>4</time>', '<ele>4', 'a & b', '<link href=x/>'])(
    '%s inside a track is malformed at its line',
    (damage) => {
      const track = createTrack(20, (index) => (index === 9 ? damage : ''));

      expectError(() => parseFragment(createWaypoint() + track), {
        code: 'malformed',
        details: { line: 10 },
      });
    },
  );

  test('500 waypoints are accepted and 501 are not', () => {
    expect(parseFragment(createWaypoint().repeat(500)).waypoints).toHaveLength(500);
    expectError(() => parseFragment(createWaypoint().repeat(501)), { code: 'too-many-waypoints' });
  });

  test('5 MB are accepted and one more byte is not', () => {
    const text = `<gpx>${createWaypoint()}</gpx>`.padStart(MAX_GPX_BYTE_COUNT);

    expect(parseText(text).waypoints).toHaveLength(1);
    expectError(() => parseText(`${text} `), { code: 'too-large' });
  });
});

describe('export', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom('<', '&', '&amp;', '&#65;', ']]>', '"', '\n', '\r\n', '\t', '  ', '007'),
  );
  const text = fc.array(fragment).map((fragments) => fragments.join('').trim());
  const createDegrees = (max) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((value) => value / 1e7);
  const stop = fc.record({
    name: text.filter(Boolean),
    note: text,
    lat: createDegrees(90),
    lon: createDegrees(180),
  });

  test('importing an export gives the same names, coordinates, order and notes', () => {
    const property = fc.property(fc.array(stop, { minLength: 1 }), (stops) => {
      expect(parseText(serializeGpx({ title: 'A & B', stops })).waypoints).toEqual(stops);
    });

    fc.assert(property, { seed: 1 });
  });

  test('500 notes full of escaped characters are imported again', () => {
    const stops = Array(500).fill({ name: 'Pier', lat: 1, lon: 2, note: '<&>'.repeat(300) });

    expect(parseText(serializeGpx({ title: 'Tour', stops })).waypoints).toEqual(stops);
  });

  test('a coordinate near zero has no exponent', () => {
    const stops = [{ name: 'Meridian', lat: 51, lon: 9.2e-7 }];

    expect(serializeGpx({ title: 'Tour', stops })).toMatch(/lon="0\.0000009\d+"/);
  });

  test('characters that XML cannot hold are left out', () => {
    const stops = [{ name: 'Pi\u0000er\u001B', lat: 1, lon: 2 }];

    expect(serializeGpx({ title: 'Tour', stops })).toContain('<name>Pier</name>');
  });

  test.each([
    ['../Köln/"Bonn"\r\n', 'Köln Bonn.gpx'],
    ['🚐', 'trip.gpx'],
  ])('the title %j gives the file name %s', (title, fileName) => {
    expect(getGpxFileName(title)).toBe(fileName);
  });
});

import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates.js';

test.each([
  '46.5, 7.25',
  '46.5,7.25',
  '46.5 7.25',
  '46.5\t7.25\n',
  '46.5 , 7.25',
  '46.5;7.25',
  '46.5/7.25',
  '46,5 7,25',
  '46,5, 7,25',
  '46,5,7,25',
  '46,5; 7,25',
  '(46.5, 7.25)',
  '+46.5, +7.25',
  '46.5°, 7.25°',
  '46.5° N, 7.25° E',
  '46.5n 7.25e',
  'N46.5 E7.25',
  '7.25E 46.5N',
  `46°30'00.0"N 7°15'00.0"E`,
  '46° 30′ 0″ N, 7° 15′ 0″ E',
  `46º30’00’’N 7º15’00’’E`,
  `46°30' 7°15'`,
  '46 30 00 N 7 15 00 E',
  'N 46° 30.000 E 007° 15.000',
  `N46°30.000' E7°15.000'`,
  'Lat: 46.5, Lon: 7.25',
  'Longitude: 7.25 Latitude: 46.5',
  '４６．５，７．２５',
  '٤٦٫٥، ٧٫٢٥',
  'geo:46.5,7.25?z=12',
  'geo:0,0?q=46.5,7.25(Hut)',
  'https://www.google.com/maps/@46.5,7.25,15z',
  'https://www.google.com/maps/place/Hut/@46.4,7.2,15z/data=!3m1!8m2!3d46.5!4d7.25',
  'https://www.google.com/maps/search/?api=1&query=46.5%2C7.25',
  'google.com/maps?q=46.5,7.25',
  'https://maps.apple.com/?ll=46.5,7.25&q=Hut',
  'https://www.openstreetmap.org/#map=17/46.5/7.25',
  'https://www.openstreetmap.org/?mlat=46.5&mlon=7.25#map=12/46.4/7.2',
  'Meet here: https://waze.com/ul?ll=46.5,7.25&navigate=yes',
])('%j is 46.5, 7.25', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 46.5, lon: 7.25 });
});

test.each([
  '-33.5, -70.75',
  '−33.5 −70.75',
  '33.5S 70.75W',
  `33°30'S, 70°45'W`,
  `-33°30' -70°45'`,
  '33,5° S, 70,75° W',
])('%j is -33.5, -70.75', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -33.5, lon: -70.75 });
});

test('zero is a coordinate', () => {
  expect(parseCoordinates('0, 0')).toEqual({ lat: 0, lon: 0 });
});

test.each([
  '',
  'Berlin',
  '46.5',
  '46,5',
  '24/7',
  '7 11',
  'Route 66 12',
  '91.0, 7.0',
  '46.0, 181.0',
  `46°61'N 7°15'E`,
  '46.5N 7.25N',
  '1, 2, 3',
  'https://maps.app.goo.gl/abc123',
  'geo:0,0?q=Berlin',
  // O is east in German and west in Spanish.
  '46,5° N, 7,25° O',
])('%j is not a point', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a tiny coordinate is formatted without an exponent', () => {
  expect(formatCoordinates({ lat: 1e-7, lon: -0.000001 })).toBe('0, -0.000001');
});

test('formatted coordinates parse back to the same point', () => {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({ lat, lon });
    }),
  );
});

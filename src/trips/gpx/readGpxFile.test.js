import { stopFieldsSchema, STOP_DEFAULTS } from '../../../functions/domain/trip.js';
import { readGpxFile } from './readGpxFile.js';

function createFile(name, children = '') {
  const bytes = Buffer.from(`<gpx><wpt lat="1" lon="2">${children}</wpt></gpx>`);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

test('a file over 5 MB is refused before it is read', async () => {
  const file = { name: 'tour.gpx', byteCount: 6_000_000, readBytes: jest.fn() };

  await expect(readGpxFile(file)).rejects.toMatchObject({ code: 'too-large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each(['tour.gpx', 'tour.gpx.xml', 'tour.GPX', 'tour'])(
  '%s is read by its content',
  async (name) => {
    expect(await readGpxFile(createFile(name))).toMatchObject({
      title: 'tour',
      stops: [{ lat: 1 }],
    });
  },
);

test('long texts are shortened to valid stop fields, and the preview says so', async () => {
  const file = createFile(
    'tour.gpx',
    `<name>${'🚐'.repeat(200)}</name><desc>${'a'.repeat(3000)}</desc>`,
  );

  const { stops, hasTruncatedText } = await readGpxFile(file);

  expect(stopFieldsSchema.parse({ ...STOP_DEFAULTS, ...stops[0] }).name).toBe(
    `${'🚐'.repeat(99)}…`,
  );
  expect(hasTruncatedText).toBe(true);
});

import { createErrorReport, errorReportSchema } from './errorReport.js';

const BUILD = { appVersion: '1.0.0', platform: 'android' };

function createError(message, stackLines) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...stackLines].join('\n');
  return error;
}

test('a report keeps the function, line and column of Hermes frames', () => {
  const error = createError('failed', [
    '    at saveStop (address at index.android.bundle:1:20345)',
    '    at apply (native)',
    '    at /data/user/0/main.jsbundle:12:7',
  ]);

  expect(createErrorReport(error, BUILD)).toEqual({
    name: 'TypeError',
    code: null,
    frames: ['saveStop:1:20345', '<anonymous>:12:7'],
    ...BUILD,
  });
});

test.each([
  ['a position', 'lat must be in [-90, 90], got 147.61234', '61234'],
  ['an address', 'cannot invite guest@example.com', 'example'],
  ['trip text that resembles a frame', 'note:\nat Campsite until 10:21:30\nat Lake 1:2:3', 'Camp'],
])('a report omits %s in the message', (_description, message, privateText) => {
  const report = createErrorReport(createError(message, []), BUILD);

  expect(JSON.stringify(report)).not.toContain(privateText);
});

test('a report keeps an error code', () => {
  const error = Object.assign(new Error('failed'), { code: 'functions/internal' });

  expect(createErrorReport(error, BUILD).code).toBe('functions/internal');
});

test.each([['Gate shuts at 21:00'], [null], [{ name: 'Ruggell' }]])(
  'the thrown value %j is reported without its content',
  (thrownValue) => {
    expect(createErrorReport(thrownValue, BUILD)).toMatchObject({
      name: 'UnknownError',
      frames: [],
    });
  },
);

test('a deep stack is cut to what the server accepts', () => {
  const error = createError('overflow', Array(500).fill('    at recurse (main.jsbundle:1:2)'));

  expect(errorReportSchema.safeParse(createErrorReport(error, BUILD)).success).toBe(true);
});

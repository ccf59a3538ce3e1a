import { openMapApp } from './openMapApp.js';

const DESTINATION = { lat: 46.5, lon: 7.25 };

function createDevice(platform, { installedSchemes = [], chosenName } = {}) {
  return {
    platform,
    linking: {
      canOpenUrl: async (url) => installedSchemes.includes(url.split(':')[0]),
      openUrl: jest.fn(async () => {}),
    },
    chooseApp: jest.fn(async (apps) => apps.find(({ name }) => name === chosenName)),
  };
}

describe('on Android', () => {
  test('a geo: URI opens even though canOpenUrl is false', async () => {
    const device = createDevice('android');

    await expect(openMapApp(DESTINATION, device)).resolves.toBe('opened');
    expect(device.linking.openUrl).toHaveBeenCalledWith('geo:46.5,7.25?q=46.5,7.25');
  });

  test('the label is percent-encoded, parentheses included', async () => {
    const device = createDevice('android');

    await openMapApp({ ...DESTINATION, name: 'Café (B&B)' }, device);

    expect(device.linking.openUrl).toHaveBeenCalledWith(
      'geo:46.5,7.25?q=46.5,7.25(Caf%C3%A9%20%28B%26B%29)',
    );
  });

  test('a coordinate near zero has no exponent', async () => {
    const device = createDevice('android');

    await openMapApp({ lat: 51.5, lon: -1e-7 }, device);

    expect(device.linking.openUrl).toHaveBeenCalledWith('geo:51.5,0?q=51.5,0');
  });

  test('the outcome is failed when no app takes the URI', async () => {
    const device = createDevice('android');
    device.linking.openUrl.mockRejectedValue(new Error('no activity found'));

    await expect(openMapApp(DESTINATION, device)).resolves.toBe('failed');
  });
});

describe('on iOS', () => {
  test('Apple Maps opens without a chooser when it is the only app', async () => {
    const device = createDevice('ios');

    await openMapApp(DESTINATION, device);

    expect(device.chooseApp).not.toHaveBeenCalled();
    expect(device.linking.openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=46.5,7.25');
  });

  test('the chooser lists only installed apps', async () => {
    const device = createDevice('ios', { installedSchemes: ['waze', 'om'] });

    await openMapApp(DESTINATION, device);

    expect(device.chooseApp.mock.calls[0][0].map(({ name }) => name)).toEqual([
      'Apple Maps',
      'Waze',
      'Organic Maps',
    ]);
  });

  test('the chosen app opens by its own URL', async () => {
    const device = createDevice('ios', { installedSchemes: ['om'], chosenName: 'Organic Maps' });

    await openMapApp({ ...DESTINATION, name: 'Old hut' }, device);

    expect(device.linking.openUrl).toHaveBeenCalledWith('om://map?v=1&ll=46.5,7.25&n=Old%20hut');
  });

  test('dismissing the chooser is not a failure', async () => {
    const device = createDevice('ios', { installedSchemes: ['waze'] });

    await expect(openMapApp(DESTINATION, device)).resolves.toBe('cancelled');
  });

  test('a rejected check counts as not installed', async () => {
    const device = createDevice('ios');
    device.linking.canOpenUrl = () => Promise.reject(new Error('scheme is not declared'));

    await expect(openMapApp(DESTINATION, device)).resolves.toBe('opened');
  });
});

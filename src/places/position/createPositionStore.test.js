import { waitUntil } from '../../../test/support/waitUntil.js';
import { createPositionStore } from './createPositionStore.js';

const HOME = { lat: 47.6, lon: 9.9 };

function startDevice(locationOverrides) {
  const watchers = new Set();
  let appStateListener;
  const location = {
    getPermission: async () => 'granted',
    requestPermission: jest.fn(async () => 'granted'),
    hasServicesEnabled: async () => true,
    getCurrentPosition: async () => HOME,
    async watchPosition(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
    ...locationOverrides,
  };
  const appState = {
    subscribe(listener) {
      appStateListener = listener;
      return () => {};
    },
  };
  const { positionStore, start } = createPositionStore(
    { location, appState },
    { fixTimeoutMs: 10 },
  );
  start();
  return {
    location,
    watchers,
    getState: positionStore.getState,
    setAppActive: (isActive) => appStateListener(isActive),
    moveTo: (point) => watchers.forEach((listener) => listener(point)),
  };
}

function expectState(device, state) {
  return waitUntil(() => expect(device.getState()).toMatchObject(state), { intervalMs: 5 });
}

test('with permission, the position follows the device', async () => {
  const device = startDevice();
  await expectState(device, { status: 'available', position: HOME });

  device.moveTo({ lat: 48, lon: 10 });

  expect(device.getState().position).toEqual({ lat: 48, lon: 10 });
});

test('permission is requested only on demand', async () => {
  const device = startDevice({ getPermission: async () => 'undetermined' });
  await expectState(device, { status: 'undetermined' });
  expect(device.location.requestPermission).not.toHaveBeenCalled();

  expect(await device.getState().requestPosition()).toEqual(HOME);
});

test.each([
  ['denied', { getPermission: async () => 'denied' }],
  ['blocked', { getPermission: async () => 'blocked' }],
  ['servicesOff', { hasServicesEnabled: async () => false }],
  ['timeout', { getCurrentPosition: () => new Promise(() => {}) }],
])('the status %s has no position', async (status, overrides) => {
  await expectState(startDevice(overrides), { status, position: null });
});

test('a late fix ends the timeout', async () => {
  const device = startDevice({ getCurrentPosition: () => new Promise(() => {}) });
  await expectState(device, { status: 'timeout' });

  device.moveTo(HOME);

  expect(device.getState()).toMatchObject({ status: 'available', position: HOME });
});

test('the position is not watched in the background', async () => {
  const device = startDevice();
  await expectState(device, { status: 'available' });

  device.setAppActive(false);

  await waitUntil(() => expect(device.watchers.size).toBe(0));
});

test('permission revoked in the background removes the position', async () => {
  const device = startDevice();
  await expectState(device, { status: 'available' });
  device.setAppActive(false);
  device.location.getPermission = async () => 'blocked';

  device.setAppActive(true);

  await expectState(device, { status: 'blocked', position: null });
});

import { setImmediate as flushTasks } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { startDiagnostics } from './startDiagnostics.js';

const neverSettle = () => new Promise(() => {});

async function startApp({
  storage = createMemoryStorage(),
  callFunction = jest.fn(async () => null),
  settings,
} = {}) {
  let errorListener = null;
  const errors = {
    subscribe(listener) {
      errorListener = listener;
      return () => {};
    },
  };
  const settingsStore = createStore(() => ({
    isLoaded: true,
    diagnosticsOptIn: true,
    ...settings,
  }));
  const adapters = { backend: { callFunction }, device: { appVersion: '1.0.0' }, errors, storage };
  startDiagnostics({ adapters, settingsStore, platform: 'ios' });
  await flushTasks();

  async function throwUncaught(error) {
    errorListener?.(error);
    await flushTasks();
  }
  return { storage, callFunction, settingsStore, throwUncaught };
}

test('an uncaught error is sent', async () => {
  const { callFunction, throwUncaught } = await startApp();

  await throwUncaught(new RangeError('failed'));

  expect(callFunction).toHaveBeenCalledWith(
    'reportError',
    expect.objectContaining({ name: 'RangeError', appVersion: '1.0.0', platform: 'ios' }),
  );
});

test('nothing is sent after the switch is turned off', async () => {
  const { callFunction, settingsStore, throwUncaught } = await startApp();

  settingsStore.setState({ diagnosticsOptIn: false });
  await throwUncaught(new Error('failed'));

  expect(callFunction).not.toHaveBeenCalled();
});

test('nothing is sent before the settings have loaded', async () => {
  const { callFunction, throwUncaught } = await startApp({ settings: { isLoaded: false } });

  await throwUncaught(new Error('failed'));

  expect(callFunction).not.toHaveBeenCalled();
});

test('a repeated error is sent once', async () => {
  const { callFunction, throwUncaught } = await startApp();
  const error = new Error('failed');

  await throwUncaught(error);
  await throwUncaught(error);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('one run sends at most five reports', async () => {
  const { callFunction, throwUncaught } = await startApp();

  for (const code of 'abcdefgh') await throwUncaught(Object.assign(new Error('failed'), { code }));

  expect(callFunction).toHaveBeenCalledTimes(5);
});

test('a report that a crash interrupted is sent at the next start, and only then', async () => {
  const { storage, throwUncaught } = await startApp({ callFunction: neverSettle });
  await throwUncaught(new Error('fatal'));

  const secondRun = await startApp({ storage });
  const thirdRun = await startApp({ storage });

  expect(secondRun.callFunction).toHaveBeenCalledTimes(1);
  expect(thirdRun.callFunction).not.toHaveBeenCalled();
});

test('a stored report is not sent when the switch is off at the next start', async () => {
  const { storage, throwUncaught } = await startApp({ callFunction: neverSettle });
  await throwUncaught(new Error('fatal'));

  const { callFunction } = await startApp({ storage, settings: { diagnosticsOptIn: false } });

  expect(callFunction).not.toHaveBeenCalled();
});

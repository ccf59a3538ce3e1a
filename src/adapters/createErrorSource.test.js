import { createErrorSource } from './createErrorSource.js';

const defaultHandler = jest.fn();

function startReleaseBuild() {
  const ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
  const HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  Object.assign(globalThis, { __DEV__: false, ErrorUtils, HermesInternal });
  const listener = jest.fn();
  createErrorSource().subscribe(listener);
  return {
    listener,
    globalHandler: ErrorUtils.setGlobalHandler.mock.lastCall[0],
    trackerOptions: HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0],
  };
}

test("an uncaught error is published and passed to React Native's handler", () => {
  const { listener, globalHandler } = startReleaseBuild();
  const error = new Error('uncaught');

  globalHandler(error, true);

  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('an unhandled rejection is published', () => {
  const { listener, trackerOptions } = startReleaseBuild();
  const error = new Error('unhandled');

  trackerOptions.onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error);
});

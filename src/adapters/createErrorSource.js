import { createEmitter } from './createEmitter.js';

/** Publishes uncaught errors and rejections, and errors passed to `report`. */
export function createErrorSource() {
  const { subscribe, emit } = createEmitter();
  const defaultHandler = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
    emit(error);
    defaultHandler(error, isFatal);
  });
  // React Native tracks unhandled rejections only in development, where it shows them.
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => emit(error),
    });
  }
  return { subscribe, report: emit };
}

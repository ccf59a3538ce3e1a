import { createEmitter } from './createEmitter.js';

/** Publishes uncaught errors and those passed to `report`. React Native's handler still runs. */
export function createErrorSource() {
  const { subscribe, emit } = createEmitter();
  const defaultHandler = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
    emit(error);
    defaultHandler(error, isFatal);
  });
  return { subscribe, report: emit };
}

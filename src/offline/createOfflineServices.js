import { createOperationQueue } from './createOperationQueue.js';
import { sendOperations } from './sendOperations.js';
import { startFlusher } from './startFlusher.js';

export function createOfflineServices({ adapters, connectivityStore }) {
  const operationQueue = createOperationQueue(adapters);

  /** Runs `sendOperations` at each flush trigger, and returns a function that stops. */
  function startOperationSender(entity, sendOperation) {
    return operationQueue.followUser((userQueue) => {
      const flushOperations = () => sendOperations({ userQueue, entity, sendOperation });
      const { appState } = adapters;
      return startFlusher({ flush: flushOperations, userQueue, connectivityStore, appState }).stop;
    });
  }

  return { operationQueue, startOperationSender };
}

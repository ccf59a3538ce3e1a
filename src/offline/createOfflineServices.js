import { createOperationQueue } from './createOperationQueue.js';
import { startFlusher } from './startFlusher.js';

export function createOfflineServices({ adapters, connectivityStore }) {
  const operationQueue = createOperationQueue(adapters);

  /**
   * Sends the queued operations of `entity` one at a time, oldest first, and returns a function
   * that stops. `sendOperation(operation, userId)` must be idempotent: when it resolves the
   * operation leaves the queue, and when it rejects the operation is retried.
   */
  function startOperationSender(entity, sendOperation) {
    return operationQueue.followUser((userQueue) => {
      const findNextOperation = () =>
        userQueue.store.getState().operations.find((operation) => operation.entity === entity);

      async function flushOperations() {
        for (let operation = findNextOperation(); operation; operation = findNextOperation()) {
          await sendOperation(operation, userQueue.userId);
          await userQueue.remove([operation]);
        }
      }

      const { appState } = adapters;
      return startFlusher({ flush: flushOperations, userQueue, connectivityStore, appState }).stop;
    });
  }

  return { operationQueue, startOperationSender };
}

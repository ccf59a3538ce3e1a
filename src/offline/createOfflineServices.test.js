import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../test/support/createMemoryStorage.js';
import { createEmitter } from '../adapters/createEmitter.js';
import { createOfflineServices } from './createOfflineServices.js';

function createDraft(entityId) {
  return { entity: 'favourite', entityId, op: 'upsert' };
}

async function launchServices({ storage = createMemoryStorage(), isConnected = true } = {}) {
  const appState = createEmitter();
  const connectivityStore = createStore(() => ({ isConnected }));
  const adapters = {
    storage,
    appState,
    clock: { getTimeMs: Date.now },
    device: { createId: randomUUID },
  };
  const services = createOfflineServices({ adapters, connectivityStore });
  const { store, setUser } = services.operationQueue;
  await setUser('first-user');
  const getQueuedIds = () => store.getState().operations.map(({ entityId }) => entityId);
  return { ...services, storage, appState, connectivityStore, getQueuedIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the queue', () => {
  test('keeps its order across a restart', async () => {
    const { operationQueue, storage } = await launchServices();
    const ids = Array.from({ length: 12 }, (_, index) => `place-${index}`);
    await operationQueue.enqueue(ids.map(createDraft));

    const restarted = await launchServices({ storage });

    expect(restarted.getQueuedIds()).toEqual(ids);
  });

  test('holds nothing of a write that failed halfway', async () => {
    const { operationQueue, storage, getQueuedIds } = await launchServices();
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async ([[key, value]]) => {
      await storage.setItem(key, value);
      throw new Error('disk is full');
    });

    const result = operationQueue.enqueue(['a', 'b'].map(createDraft));

    await expect(result).rejects.toThrow('disk is full');
    expect(getQueuedIds()).toEqual([]);
    expect((await launchServices({ storage })).getQueuedIds()).toEqual([]);
  });

  test('keeps its operations when the commit record is unreadable', async () => {
    const { operationQueue, storage } = await launchServices();
    await operationQueue.enqueue([createDraft('a')]);
    await storage.setItem('user:first-user:queue:commit', '{"formatVer');

    const restarted = await launchServices({ storage });

    expect(restarted.getQueuedIds()).toEqual(['a']);
  });

  test('shows the next user nothing of the previous one', async () => {
    const { operationQueue, getQueuedIds } = await launchServices();
    await operationQueue.enqueue([createDraft('a')]);

    await operationQueue.setUser('second-user');

    expect(getQueuedIds()).toEqual([]);
  });

  test('refuses a late write after sign-out', async () => {
    const { operationQueue, storage } = await launchServices();
    const { userQueue } = operationQueue.store.getState();

    await operationQueue.setUser(null);

    await expect(userQueue.enqueue([createDraft('a')])).rejects.toThrow('closed');
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a sender', () => {
  async function startSender(sendOperation, options) {
    const services = await launchServices(options);
    await services.operationQueue.enqueue(['a', 'b'].map(createDraft));
    services.startOperationSender('favourite', sendOperation);
    await jest.advanceTimersByTimeAsync(0);
    return services;
  }

  test('waits for the connection and then sends oldest first', async () => {
    const sendOperation = jest.fn();
    const { connectivityStore, getQueuedIds } = await startSender(sendOperation, {
      isConnected: false,
    });
    expect(sendOperation).not.toHaveBeenCalled();

    connectivityStore.setState({ isConnected: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(sendOperation.mock.calls.map(([{ entityId }]) => entityId)).toEqual(['a', 'b']);
    expect(getQueuedIds()).toEqual([]);
  });

  test('retries with a doubling delay', async () => {
    const sendOperation = jest.fn().mockRejectedValue(new Error('unavailable'));
    await startSender(sendOperation);

    await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

    expect(sendOperation).toHaveBeenCalledTimes(4);
  });

  test('retries at once when the app returns to the foreground', async () => {
    const sendOperation = jest.fn().mockRejectedValueOnce(new Error('unavailable'));
    const { appState, getQueuedIds } = await startSender(sendOperation);

    appState.emit(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getQueuedIds()).toEqual([]);
  });

  test('never has two writes in flight', async () => {
    const sendOperation = jest.fn(() => new Promise(() => {}));
    const { appState } = await startSender(sendOperation);

    appState.emit(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendOperation).toHaveBeenCalledTimes(1);
  });
});

describe('a refused write', () => {
  const REFUSED_DRAFT = { ...createDraft('a'), body: { displayName: 'refused' } };

  /** Queues `REFUSED_DRAFT` and `laterDrafts`, and sends them to a server that refuses the first. */
  async function sendAfterRefusal(laterDrafts = []) {
    const services = await launchServices();
    const sendOperation = jest.fn(async ({ body }) => {
      if (body.displayName !== 'refused') return;
      throw Object.assign(new Error('rules refused the write'), { code: 'permission-denied' });
    });
    await services.operationQueue.enqueue([REFUSED_DRAFT, ...laterDrafts]);
    services.startOperationSender('favourite', sendOperation);
    await jest.advanceTimersByTimeAsync(0);
    return { ...services, sendOperation };
  }

  test.each([
    ['another document', { ...createDraft('b'), body: { displayName: 'Valid' } }],
    ['another field', { ...createDraft('a'), body: { theme: 'dark' } }],
  ])('stays queued and does not block a write to %s', async (_description, laterDraft) => {
    const { operationQueue } = await sendAfterRefusal([laterDraft]);

    expect(operationQueue.store.getState().operations).toMatchObject([REFUSED_DRAFT]);
  });

  test.each([
    ['writes the same field', { ...createDraft('a'), body: { displayName: 'Valid' } }],
    ['deletes the document', { ...createDraft('a'), op: 'delete' }],
  ])('leaves the queue when a later operation %s', async (_description, laterDraft) => {
    const { getQueuedIds } = await sendAfterRefusal([laterDraft]);

    expect(getQueuedIds()).toEqual([]);
  });

  test('starts no retry timer', async () => {
    const { sendOperation } = await sendAfterRefusal();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(sendOperation).toHaveBeenCalledTimes(1);
  });

  test('is sent again when the app returns to the foreground', async () => {
    const { appState, sendOperation, getQueuedIds } = await sendAfterRefusal();
    sendOperation.mockResolvedValue();

    appState.emit(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getQueuedIds()).toEqual([]);
  });
});

import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { createMemoryStorage } from '../createMemoryStorage.js';
import { openSyncDevice } from './openSyncDevice.js';

/** A failure that the schedule asked for, as opposed to a fault in the code under test. */
export class InjectedFault extends Error {}

/** Returns storage that, once armed, stops in the middle of a write as a killed process does. */
function createCrashingStorage() {
  const storage = createMemoryStorage();
  let remainingKeyCount = Infinity;

  function wrapWrite(write) {
    return async (items) => {
      const writtenItems = items.slice(0, remainingKeyCount);
      remainingKeyCount -= writtenItems.length;
      await write(writtenItems);
      if (writtenItems.length < items.length) throw new InjectedFault('crash');
    };
  }

  return {
    ...storage,
    multiSet: wrapWrite(storage.multiSet),
    multiRemove: wrapWrite(storage.multiRemove),
    crashAfter(keyCount) {
      remainingKeyCount = keyCount;
    },
  };
}

/**
 * Returns a device with a faulty network and storage. `deliverRequest(request)` reaches the server.
 * A request that the network holds back is pushed onto `delayedDeliveries`.
 */
export async function createSimulatedNode({ deliverRequest, delayedDeliveries, ...deviceOptions }) {
  const storage = createCrashingStorage();
  let faults = [];
  let heldResponse = null;
  let runningSync = null;

  async function sendRequest(request) {
    const fault = faults.shift();
    if (fault === 'delayed' || fault === 'duplicated')
      delayedDeliveries.push(() => deliverRequest(request));
    if (fault === 'delayed' || fault === 'disconnected') throw new InjectedFault(fault);
    const response = await deliverRequest(request);
    if (fault === 'lostAcknowledgement') throw new InjectedFault(fault);
    if (fault === 'slowResponse') {
      await new Promise((resolve, reject) => {
        heldResponse = { resolve, reject };
      });
    }
    return response;
  }

  async function finishSync({ isResponseLost = false } = {}) {
    faults = [];
    if (isResponseLost) heldResponse?.reject(new InjectedFault('restart'));
    else heldResponse?.resolve();
    heldResponse = null;
    const error = await runningSync;
    if (error && !(error instanceof InjectedFault)) throw error;
  }

  const node = {
    device: await openSyncDevice({ ...deviceOptions, storage, sendRequest }),
    crashAfter: storage.crashAfter,
    finishSync,

    /** Starts a sync whose requests meet `requestFaults` in turn. A slow one stays in flight. */
    async startSync(requestFaults = []) {
      await finishSync();
      faults = [...requestFaults];
      runningSync = node.device.syncTrips().catch((error) => error);
      await drainMicrotasks();
    },

    async restartDevice() {
      await finishSync({ isResponseLost: true });
      storage.crashAfter(Infinity);
      node.device = await node.device.restartDevice();
    },
  };
  return node;
}

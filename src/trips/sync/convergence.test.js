import fc from 'fast-check';
import { EDIT_NAMES, runSchedule } from '../../../test/support/sync/runSchedule.js';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 200;

const choice = fc.nat(5);
const keyCount = fc.nat(6);
const editName = fc.constantFrom(...EDIT_NAMES);
const fault = fc.constantFrom(
  'none',
  'disconnected',
  'lostAcknowledgement',
  'duplicated',
  'delayed',
  'slowResponse',
);

function createStep(type, weight, fields) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), deviceIndex: fc.nat(2), ...fields }),
  };
}

const step = fc.oneof(
  createStep('edit', 12, { editName, choice }),
  createStep('sync', 8, { faults: fc.array(fault, { maxLength: 2 }) }),
  createStep('resolve', 3, { choice, shouldReapply: fc.boolean() }),
  createStep('deliverDelayed', 2, { choice }),
  createStep('restart', 1),
  createStep('crashInEdit', 1, { editName, choice, keyCount }),
  createStep('crashInSync', 1, { keyCount }),
  createStep('setRole', 1, { role: fc.constantFrom('viewer', 'editor', 'editor') }),
);

test(
  'three devices converge, apply nothing twice and lose no edit',
  async () => {
    const schedule = fc.array(step, { maxLength: 80, size: 'max' });

    await fc.assert(fc.asyncProperty(schedule, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);

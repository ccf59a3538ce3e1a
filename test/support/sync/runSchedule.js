import assert from 'node:assert/strict';
import { compareStops } from '../../../functions/domain/trip.js';
import { createMemoryTripServer } from './createMemoryTripServer.js';
import { createSimulatedNode, InjectedFault } from './createSimulatedNode.js';
import { createSyncOracle } from './createSyncOracle.js';

// The owner's two devices and an editor's.
const USER_IDS = ['owner', 'owner', 'editor'];
const INITIAL_STOP_COUNT = 3;

function pickItem(items, choice) {
  return items[choice % items.length];
}

function createStopFields(label) {
  return { name: `Stop ${label}`, lat: 47, lon: 9 };
}

// Each edit writes a value that no other step writes.
const EDITS = {
  editNote: (device, { trip, stop, value }) =>
    device.updateStop(trip.id, stop.id, { note: `Note ${value}` }),
  editCost: (device, { trip, stop, value }) =>
    device.updateStop(trip.id, stop.id, { estCost: value }),
  editTitle: (device, { trip, value }) => device.updateTrip(trip.id, { title: `Title ${value}` }),
  addStop: (device, { trip, value, choice }) =>
    device.addStop(trip.id, createStopFields(value), { index: choice }),
  moveStop: (device, { trip, stop, value }) => device.moveStop(trip.id, stop.id, value % 4),
  deleteStop: (device, { trip, stop }) => device.deleteStop(trip.id, stop.id),
  restoreStop: (device, { trip, stop }) => device.restoreStop(trip.id, stop.id),
};

export const EDIT_NAMES = Object.keys(EDITS);

async function createSimulation() {
  const server = createMemoryTripServer();
  const oracle = createSyncOracle();
  const delayedDeliveries = [];
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;

  const nodes = [];
  for (const [deviceIndex, userId] of USER_IDS.entries()) {
    const deliverRequest = async (request) => {
      const response = await server.handleRequest(request, userId);
      response.outcomes.forEach((outcome) => oracle.recordOutcome(deviceIndex, outcome));
      oracle.assertServerState(server.getRecord(request.tripId));
      return response;
    };
    nodes.push(
      await createSimulatedNode({ server, userId, createId, deliverRequest, delayedDeliveries }),
    );
  }

  const stops = Array.from({ length: INITIAL_STOP_COUNT }, (_, index) => createStopFields(index));
  const tripId = await nodes[0].device.createTrip({ title: 'Trip', currency: 'EUR' }, stops);
  nodes[0].device.getOperations().forEach((operation) => oracle.recordOperation(0, operation, 0));
  await nodes[0].startSync();
  server.setRole(tripId, 'editor', 'editor');
  for (const node of nodes) await node.startSync();
  return { server, oracle, delayedDeliveries, nodes, tripId };
}

/**
 * Runs `action(device, trip)` and tells the oracle about the operations that it queued. Unless
 * `seenVersions` says otherwise, the traveler saw each row as the device showed it.
 */
async function recordAction({ nodes, oracle, tripId }, deviceIndex, action, seenVersions = []) {
  const { device } = nodes[deviceIndex];
  const trip = device.getTrip(tripId);
  const previousOperations = device.getOperations();
  await action(device, trip);
  const addedOperations = device
    .getOperations()
    .filter((operation) => !previousOperations.includes(operation));
  addedOperations.forEach((operation, index) => {
    const shownVersion = trip.stopsById[operation.entityId]?.version ?? 0;
    oracle.recordOperation(deviceIndex, operation, seenVersions[index] ?? shownVersion);
  });
}

async function runEdit(simulation, { deviceIndex, editName, choice }, value) {
  await recordAction(simulation, deviceIndex, async (device, trip) => {
    if (trip.role === 'viewer' || (editName === 'editTitle' && trip.role !== 'owner')) return;
    const isRestore = editName === 'restoreStop';
    const candidates = Object.values(trip.stopsById).filter(
      (stop) => Boolean(stop.deletedAt) === isRestore,
    );
    const stop = pickItem(candidates, choice);
    if (stop || editName === 'addStop')
      await EDITS[editName](device, { trip, stop, value, choice });
  });
}

async function resolveConflict(simulation, { deviceIndex, choice, shouldReapply }) {
  const { nodes, oracle } = simulation;
  const conflict = pickItem(nodes[deviceIndex].device.getConflicts(), choice);
  if (!conflict) return;
  // A retry after a demotion does not show the row again, so the traveler has seen nothing new.
  const retriedOperations = conflict.reason === 'read-only' ? conflict.operations : [];
  await recordAction(
    simulation,
    deviceIndex,
    (device) =>
      shouldReapply ? device.reapplyConflict(conflict) : device.discardConflict(conflict),
    retriedOperations.map((operation) => oracle.getSeenVersion(deviceIndex, operation)),
  );
  conflict.operations.forEach((operation) => oracle.recordResolution(deviceIndex, operation));
}

async function runUntilCrash({ nodes }, { deviceIndex, keyCount }, action) {
  const node = nodes[deviceIndex];
  node.crashAfter(keyCount);
  await action(node).catch((error) => assert.ok(error instanceof InjectedFault, error));
  await node.restartDevice();
}

const STEPS = {
  edit: runEdit,
  resolve: resolveConflict,
  sync: ({ nodes }, { deviceIndex, faults }) => nodes[deviceIndex].startSync(faults),
  restart: ({ nodes }, { deviceIndex }) => nodes[deviceIndex].restartDevice(),
  crashInEdit: (simulation, step, value) =>
    runUntilCrash(simulation, step, () => runEdit(simulation, step, value)),
  crashInSync: (simulation, step) => runUntilCrash(simulation, step, (node) => node.startSync()),
  deliverDelayed: ({ delayedDeliveries }, { choice }) => pickItem(delayedDeliveries, choice)?.(),
  setRole: ({ server, tripId }, { role }) => server.setRole(tripId, 'editor', role),
};

async function settleSimulation(simulation) {
  const { nodes, delayedDeliveries } = simulation;
  for (const [deviceIndex, node] of nodes.entries()) {
    await node.startSync();
    while (node.device.getConflicts().length > 0) {
      await resolveConflict(simulation, { deviceIndex, choice: 0, shouldReapply: false });
    }
  }
  for (const deliverRequest of delayedDeliveries) await deliverRequest();
  for (const node of nodes) {
    await node.startSync();
    await node.finishSync();
  }
}

function assertConvergence({ server, tripId }, device) {
  const { trip, stops } = server.getRecord(tripId);
  const expectedStops = [...stops.values()].filter((stop) => !stop.deletedAt).sort(compareStops);
  const view = device.getTrip(tripId);
  assert.deepEqual([...device.getOperations()], []);
  assert.deepEqual([view.title, view.version], [trip.title, trip.version]);
  assert.equal(JSON.stringify(view.stops), JSON.stringify(expectedStops));
}

/** Runs `steps` on three devices, lets the network heal, and throws unless the guarantees hold. */
export async function runSchedule(steps) {
  const simulation = await createSimulation();
  for (const [index, step] of steps.entries()) await STEPS[step.type](simulation, step, index + 1);
  await settleSimulation(simulation);

  simulation.oracle.assertNothingLost();
  for (const node of simulation.nodes) {
    assertConvergence(simulation, node.device);
    await node.restartDevice();
    assertConvergence(simulation, node.device);
  }
}

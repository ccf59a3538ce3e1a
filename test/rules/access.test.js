// Every role against every Firestore path and every function. A row names the roles that succeed.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import * as exportedFunctions from '../../functions/index.js';
import { createRoleClients, ROLES, seedAccessScenario } from '../support/accessScenario.js';
import { rejectSuggestion, seedSuggestions, submitNewPlace } from '../support/suggestions.js';
import { createSyncRequest } from '../support/trips.js';

const NOBODY = [];
const OWNER = ['owner'];
const MEMBERS = ['viewer', 'editor', 'owner'];
const MODERATOR = ['moderator'];
const SIGNED_IN = ROLES.filter((role) => role !== 'guest');
const EVERYONE = ROLES;
const REFUSAL_CODE_PATTERN = /(permission-denied|unauthenticated|not-found)$/;
const REMOTE_POINT = { lat: -61.5, lon: -121.5 };
const ERROR_REPORT = { name: 'Error', code: null, frames: [], appVersion: '1', platform: 'ios' };

// Path, then who can get the document, list its collection, and write it.
// A :parameter is a value of the scenario; a role stands for its user id.
const PATH_ROWS = [
  ['places/any', EVERYONE, EVERYONE, NOBODY],
  ['placeTiles/any', EVERYONE, EVERYONE, NOBODY],
  ['localities/any', NOBODY, NOBODY, NOBODY],
  ['placeOverrides/any', NOBODY, NOBODY, NOBODY],
  ['staleTiles/any', NOBODY, NOBODY, NOBODY],
  ['rateLimits/any', NOBODY, NOBODY, NOBODY],
  ['users/:owner', OWNER, NOBODY, OWNER],
  ['favourites/:favouriteId', OWNER, NOBODY, OWNER],
  ['suggestions/:suggestionId', ['owner', 'moderator'], MODERATOR, NOBODY],
  ['shareLinks/:tripId', OWNER, NOBODY, NOBODY],
  ['trips/:tripId', MEMBERS, NOBODY, NOBODY],
  ['trips/:tripId/stops/:stopId', MEMBERS, MEMBERS, NOBODY],
  ['trips/:tripId/devices/any', NOBODY, NOBODY, NOBODY],
  ['trips/:tripId/members/:viewer', ['viewer', 'owner'], OWNER, NOBODY],
  ['trips/:tripId/members/:linkReader', ['linkReader', 'owner'], OWNER, NOBODY],
  ['trips/:tripId/members/:invitationId', OWNER, OWNER, NOBODY],
];

// Each builder returns `(client, scenario) => Promise`, which resolves with false for a refusal
// that is not an error.
const callWith = (functionName, getData) => (client, scenario) =>
  client.callFunction(functionName, getData?.(scenario));

const updateMembership = (action, getData) =>
  callWith('updateMembership', (scenario) => ({
    action,
    tripId: scenario.tripId,
    ...getData?.(scenario),
  }));

const syncOperation = (getOperation) => async (client, scenario) => {
  const request = createSyncRequest(scenario.tripId, [getOperation(scenario)]);
  const { outcomes } = await client.callFunction('syncTrip', request);
  return !outcomes[0].conflictReason;
};

const listsTrip =
  (listName) =>
  async (client, { tripId }) =>
    (await client.callFunction('listInvitations'))[listName].some((item) => item.tripId === tripId);

async function seedSuggestion(overrides) {
  return (await seedSuggestions([overrides]))[0];
}

// Function name and case, who succeeds, and the request.
const FUNCTION_ROWS = [
  ['searchCatalogue', EVERYONE, callWith('searchCatalogue', () => ({ query: 'harbour' }))],
  [
    'findNearestPlaces',
    EVERYONE,
    callWith('findNearestPlaces', () => ({
      origin: REMOTE_POINT,
      filters: { categories: ['toilet'], conditions: [] },
    })),
  ],
  ['reportError', EVERYONE, callWith('reportError', () => ERROR_REPORT)],
  [
    'ensureProfile',
    SIGNED_IN,
    callWith('ensureProfile', () => ({ ...DEFAULT_SETTINGS, displayName: 'Name' })),
  ],
  [
    'grantModerator',
    MODERATOR,
    callWith('grantModerator', ({ moderator }) => ({ email: moderator.email })),
  ],
  ['deleteAccount', SIGNED_IN, callWith('deleteAccount')],
  ['submitSuggestion', SIGNED_IN, (client) => submitNewPlace(client, REMOTE_POINT)],
  [
    'reviewSuggestion',
    MODERATOR,
    async (client) => rejectSuggestion(client, await seedSuggestion(), 'Duplicate'),
  ],
  [
    'queueOsmExport',
    MODERATOR,
    async (client) =>
      client.callFunction('queueOsmExport', {
        suggestionId: await seedSuggestion({ status: 'approved', osmExport: 'sent' }),
      }),
  ],
  ['exportOsmNote: a trigger has no address', NOBODY, callWith('exportOsmNote')],
  ['propagateDisplayName: a trigger has no address', NOBODY, callWith('propagateDisplayName')],
  ['syncTrip: read', MEMBERS, callWith('syncTrip', ({ tripId }) => createSyncRequest(tripId, []))],
  [
    'syncTrip: edit a stop',
    ['editor', 'owner'],
    syncOperation(({ stopId }) => ({ entityId: stopId, body: { note: 'New' } })),
  ],
  [
    'syncTrip: edit the trip',
    OWNER,
    syncOperation(({ tripId }) => ({ entityId: tripId, body: { title: 'New' } })),
  ],
  [
    'syncTrip: delete the trip',
    OWNER,
    syncOperation(({ tripId }) => ({ entityId: tripId, op: 'delete' })),
  ],
  [
    'updateShareLink',
    OWNER,
    callWith('updateShareLink', ({ tripId }) => ({ tripId, isEnabled: false })),
  ],
  ['getSharedTrip: the token', EVERYONE, callWith('getSharedTrip', ({ token }) => ({ token }))],
  [
    'getSharedTrip: the trip id',
    NOBODY,
    callWith('getSharedTrip', ({ tripId }) => ({ token: tripId })),
  ],
  [
    'serveWebsite',
    EVERYONE,
    async (_client, { token }) => (await fetch(`${process.env.PUBLIC_BASE_URL}/t/${token}`)).ok,
  ],
  [
    'inviteMember',
    OWNER,
    callWith('inviteMember', ({ tripId }) => ({
      tripId,
      email: `${randomUUID()}@example.com`,
      role: 'editor',
    })),
  ],
  ['listInvitations: the invitation', ['verifiedInvitee'], listsTrip('invitations')],
  ['listInvitations: the join request', OWNER, listsTrip('joinRequests')],
  [
    'updateMembership: request to join',
    SIGNED_IN,
    callWith('updateMembership', ({ token }) => ({ action: 'requestToJoin', token })),
  ],
  ['updateMembership: accept', ['verifiedInvitee'], updateMembership('acceptInvitation')],
  ['updateMembership: decline', ['verifiedInvitee'], updateMembership('declineInvitation')],
  ['updateMembership: leave', ['linkReader', 'viewer', 'editor'], updateMembership('leaveTrip')],
  [
    'updateMembership: approve',
    OWNER,
    updateMembership('setRole', ({ linkReader }) => ({ memberId: linkReader.uid, role: 'editor' })),
  ],
  [
    'updateMembership: promote',
    OWNER,
    updateMembership('setRole', ({ viewer }) => ({ memberId: viewer.uid, role: 'editor' })),
  ],
  [
    'updateMembership: remove',
    OWNER,
    updateMembership('removeMember', ({ viewer }) => ({ memberId: viewer.uid })),
  ],
];

/**
 * Returns the roles for which `sendRequest` succeeds. `expectedRoles` go last, so that a refusal
 * cannot be the effect of their changes.
 */
async function findPermittedRoles(scenario, expectedRoles, sendRequest) {
  const otherRoles = ROLES.filter((role) => !expectedRoles.includes(role));
  const permittedRoles = [];
  for (const role of [...otherRoles, ...expectedRoles]) {
    try {
      if ((await sendRequest(scenario[role], scenario)) !== false) permittedRoles.push(role);
    } catch (error) {
      if (!REFUSAL_CODE_PATTERN.test(error.code)) throw error;
    }
  }
  return permittedRoles;
}

let clients;
let pathScenario;
beforeAll(async () => {
  clients = await createRoleClients();
  const suggestionId = await seedSuggestion({ userId: clients.owner.uid, status: 'rejected' });
  pathScenario = { ...(await seedAccessScenario(clients)), suggestionId };
});

function resolvePath(pathTemplate) {
  return pathTemplate.replace(
    /:(\w+)/g,
    (_match, name) => clients[name]?.uid ?? pathScenario[name],
  );
}

describe.each(PATH_ROWS)('%s', (pathTemplate, getRoles, listRoles, writeRoles) => {
  // A profile is the one document that its owner can change but not delete.
  const deleteRoles = pathTemplate.startsWith('users/') ? NOBODY : writeRoles;

  test.each([
    ['get', getRoles, getDoc],
    ['list', listRoles, (reference) => getDocs(query(reference.parent, limit(1)))],
    ['write', writeRoles, (reference) => setDoc(reference, {}, { merge: true })],
    ['delete', deleteRoles, deleteDoc],
  ])('%s is permitted to %j', async (_operation, expectedRoles, runOperation) => {
    const sendRequest = ({ firestore }) => runOperation(doc(firestore, resolvePath(pathTemplate)));

    expect(await findPermittedRoles(clients, expectedRoles, sendRequest)).toEqual(expectedRoles);
  });
});

test.each([
  [
    "the owner's trips",
    OWNER,
    (firestore) =>
      query(
        collection(firestore, 'trips'),
        where('memberIds', 'array-contains', clients.owner.uid),
      ),
  ],
  [
    "the owner's favourites",
    OWNER,
    (firestore) =>
      query(collection(firestore, 'favourites'), where('userId', '==', clients.owner.uid)),
  ],
  [
    "the owner's suggestions",
    ['owner', 'moderator'],
    (firestore) =>
      query(collection(firestore, 'suggestions'), where('userId', '==', clients.owner.uid)),
  ],
  ['the stops of all trips', NOBODY, (firestore) => collectionGroup(firestore, 'stops')],
  ['the members of all trips', NOBODY, (firestore) => collectionGroup(firestore, 'members')],
])('a query for %s is permitted to %j', async (_description, expectedRoles, createQuery) => {
  const sendRequest = ({ firestore }) => getDocs(createQuery(firestore));

  expect(await findPermittedRoles(clients, expectedRoles, sendRequest)).toEqual(expectedRoles);
});

test.each(FUNCTION_ROWS)('%s is permitted to %j', async (name, expectedRoles, sendRequest) => {
  const scenario = await seedAccessScenario(
    name === 'deleteAccount' ? await createRoleClients() : clients,
  );

  expect(await findPermittedRoles(scenario, expectedRoles, sendRequest)).toEqual(expectedRoles);
});

test('every exported function has a row', () => {
  const testedNames = new Set(FUNCTION_ROWS.map(([name]) => name.split(':')[0]));

  expect([...testedNames].sort()).toEqual(Object.keys(exportedFunctions).sort());
});

test('every collection of firestore.rules has a row', () => {
  const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const collectionNames = [...rules.matchAll(/match \/(?!databases)(\w+)/g)].map(
    ([, name]) => name,
  );

  const testedNames = PATH_ROWS.map(([path]) => path.split('/').at(-2));

  expect(testedNames).toEqual(expect.arrayContaining(collectionNames));
});

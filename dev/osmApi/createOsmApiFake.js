// Follows app/controllers/api/notes_controller.rb, app/views/api/notes/ and app/abilities/ of
// https://github.com/openstreetmap/openstreetmap-website for the requests that the export makes.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

const ACCOUNT = { id: 1, display_name: 'Wayside' };
const MAX_TEXT_LENGTH = 2000;

function isInvalidCharacter(character) {
  const isControl = character < ' ' && !'\t\n\r'.includes(character);
  return isControl || '\x7f\ufffe\uffff'.includes(character);
}

function getValidationError({ lat, lon, text }) {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return 'The note is outside this world';
  if (!text.trim()) return 'No text was given';
  if ([...text].length > MAX_TEXT_LENGTH) return 'Body is too long';
  if ([...text].some(isInvalidCharacter)) return 'Body contains invalid characters';
  return null;
}

function serializeNote({ id, lat, lon, text, status, isAnonymous }) {
  const author = isAnonymous ? {} : { uid: ACCOUNT.id, user: ACCOUNT.display_name };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { id, status, comments: [{ ...author, action: 'opened', text }] },
  };
}

function getUserDetails(_state, { isAuthenticated }) {
  return isAuthenticated ? [200, { user: ACCOUNT }] : [401, "Couldn't authenticate you"];
}

/** Matches whole words, as PostgreSQL's text search does. Every closed note counts as old. */
function searchNotes({ notes }, { query }) {
  const splitWords = (text) => text.toLowerCase().split(/[^\p{L}\p{N}]+/u);
  const matches = notes
    .filter((note) => note.status === 'open' || Number(query.get('closed')) < 0)
    .filter((note) => splitWords(query.get('q')).every((w) => splitWords(note.text).includes(w)));
  return [200, { type: 'FeatureCollection', features: matches.map(serializeNote) }];
}

/** An invalid token is no error here: the note is created without an author. */
function createNote({ notes }, { form, isAuthenticated, userAgent }) {
  const note = {
    id: notes.length + 1,
    lat: Number.parseFloat(form.get('lat')),
    lon: Number.parseFloat(form.get('lon')),
    text: form.get('text') ?? '',
    status: 'open',
    isAnonymous: !isAuthenticated,
    userAgent,
  };
  const validationError = getValidationError(note);
  if (validationError) return [400, validationError];
  notes.push(note);
  return [200, serializeNote(note)];
}

function showNotePage({ notes }, { path }) {
  const note = notes[Number(path.split('/').at(-1)) - 1];
  return note ? [200, note.text] : [404, 'Not found'];
}

const ROUTES = [
  [/^GET \/api\/0\.6\/user\/details\.json$/, getUserDetails],
  [/^GET \/api\/0\.6\/notes\/search\.json$/, searchNotes],
  [/^POST \/api\/0\.6\/notes\.json$/, createNote],
  [/^GET \/note\/\d+$/, showNotePage],
];

async function routeRequest(state, request, fault) {
  if (fault.status) return [fault.status, 'Injected fault'];
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  const route = ROUTES.find(([pattern]) => pattern.test(`${request.method} ${pathname}`));
  if (!route) return [404, 'Not found'];
  const [, handleRequest] = route;
  return handleRequest(state, {
    path: pathname,
    query: searchParams,
    form: new URLSearchParams(await readText(request)),
    userAgent: request.headers['user-agent'],
    isAuthenticated:
      request.headers.authorization === `Bearer ${state.accessToken}` && !fault.isTokenRevoked,
  });
}

/**
 * Starts an in-memory OpenStreetMap API on a free loopback port.
 *
 * `failNextPost(fault)` takes `{ status }` to refuse the request, `{ isTokenRevoked: true }` to
 * ignore its token, and `{ isResponseLost: true }` to leave it unanswered.
 */
export async function createOsmApiFake() {
  const state = { notes: [], accessToken: randomUUID() };
  const postFaults = [];

  const server = createServer(async (request, response) => {
    const fault = (request.method === 'POST' && postFaults.shift()) || {};
    const [status, body] = await routeRequest(state, request, fault);
    if (fault.isResponseLost) return;
    const isText = typeof body === 'string';
    response.writeHead(status, {
      'Content-Type': `${isText ? 'text/plain' : 'application/json'}; charset=utf-8`,
      'X-Content-Type-Options': 'nosniff',
    });
    response.end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...state,
    url: `http://127.0.0.1:${server.address().port}`,
    failNextPost: (fault) => postFaults.push(fault),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

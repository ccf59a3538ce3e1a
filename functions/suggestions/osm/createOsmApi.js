import { readFileSync } from 'node:fs';

const DEFAULT_TIMEOUT_MS = 15_000;
const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

/**
 * A failed request. `reason` is stored as the suggestion's `osmExportError`. `isOutcomeUnknown` is
 * true when the server may have applied the request nevertheless.
 */
export class OsmApiError extends Error {
  constructor(reason, message, { isOutcomeUnknown = false, cause } = {}) {
    super(message, { cause });
    this.name = 'OsmApiError';
    this.reason = reason;
    this.isOutcomeUnknown = isOutcomeUnknown;
  }
}

function createStatusError(status, requestLine) {
  const message = `${requestLine} returned status ${status}`;
  if (status === 401 || status === 403) return new OsmApiError('unauthorized', message);
  // The API answers 503 during maintenance and a proxy answers 429, both before any write.
  if (status === 429 || status === 503) return new OsmApiError('unavailable', message);
  if (status < 500) return new OsmApiError('rejected', message);
  return new OsmApiError('unavailable', message, { isOutcomeUnknown: true });
}

/** Returns a client of the OpenStreetMap API 0.6. A note is `{ url, text, isAnonymous }`. */
export function createOsmApi({ apiUrl, websiteUrl, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function sendRequest(method, path, body) {
    const requestLine = `${method} ${path}`;
    try {
      const response = await fetch(new URL(`/api/0.6/${path}`, apiUrl), {
        method,
        body,
        headers: { Authorization: `Bearer ${accessToken}`, 'User-Agent': `Wayside/${version}` },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw createStatusError(response.status, requestLine);
      return await response.json();
    } catch (cause) {
      if (cause instanceof OsmApiError) throw cause;
      const message = `${requestLine} failed: ${cause.message}`;
      throw new OsmApiError('unavailable', message, { isOutcomeUnknown: true, cause });
    }
  }

  function parseNote({ properties: { id, comments } }) {
    const [openingComment] = comments;
    return {
      url: new URL(`/note/${id}`, websiteUrl).href,
      text: openingComment?.text ?? '',
      isAnonymous: openingComment?.uid === undefined,
    };
  }

  return {
    /** Throws unless the token is valid. `createNote` with a revoked token succeeds anonymously. */
    async verifyAccessToken() {
      await sendRequest('GET', 'user/details.json');
    },

    /** Returns the open or closed note whose opening comment contains `word`, or null. */
    async findNote(word) {
      const query = new URLSearchParams({ q: word, closed: '-1' });
      const { features } = await sendRequest('GET', `notes/search.json?${query}`);
      return features.map(parseNote).find((note) => note.text.includes(word)) ?? null;
    },

    async createNote({ lat, lon, text }) {
      const body = new URLSearchParams({ lat: lat.toFixed(7), lon: lon.toFixed(7), text });
      return parseNote(await sendRequest('POST', 'notes.json', body));
    },
  };
}

import { onCall } from 'firebase-functions/https';

export const MAX_INSTANCE_COUNT = 10;
const DEFAULT_MAX_REQUEST_BYTE_COUNT = 16_000;

/**
 * Defines a callable function. All functions share one entry point, so the implementation is
 * imported on the first request and a cold start loads only its own dependencies.
 *
 * @param {object} options Also takes the options of `onCall`.
 * @param {'anyone'|'signedIn'|'account'|'moderator'} options.access `account` and `moderator` also
 *   require `users/{uid}`, because an ID token outlives account deletion by up to an hour.
 * @param {() => Promise<{requestSchema, handleRequest}>} options.importHandler
 *   `handleRequest(data, caller)` receives the data as parsed by the zod `requestSchema`.
 */
export function defineCallable({
  access,
  importHandler,
  maxRequestByteCount = DEFAULT_MAX_REQUEST_BYTE_COUNT,
  ...runtimeOptions
}) {
  return onCall({ maxInstances: MAX_INSTANCE_COUNT, ...runtimeOptions }, async (request) => {
    const { authorizeCaller, parseRequest } = await import('./requestGuards.js');
    const caller = await authorizeCaller(request, access);
    const { requestSchema, handleRequest } = await importHandler();
    return handleRequest(parseRequest(request, requestSchema, maxRequestByteCount), caller);
  });
}

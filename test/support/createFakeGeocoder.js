/**
 * Returns a geocoder whose replies the test sends. Each call adds
 * `{ request, resolve(results), reject(error) }` to `calls`.
 */
export function createFakeGeocoder() {
  const calls = [];
  return {
    calls,
    search: (request) => new Promise((resolve, reject) => calls.push({ request, resolve, reject })),
  };
}

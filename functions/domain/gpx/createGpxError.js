/** Returns an error with `code`, and with the values that its translated sentence names. */
export function createGpxError(code, message, details = {}) {
  return Object.assign(new Error(message), { code, details });
}

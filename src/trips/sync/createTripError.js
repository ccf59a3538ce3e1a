/** Returns an error shaped like a callable's refusal, so that one lookup finds its sentence. */
export function createTripError(reason, message) {
  return Object.assign(new Error(message), { details: { reason } });
}

// The Functions SDK reports a failed fetch as "internal".
const NETWORK_ERROR_CODES = new Set([
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
]);

/** Returns true when `error` means that the server was not reached or did not answer in time. */
export function isNetworkError(error) {
  return NETWORK_ERROR_CODES.has(error?.code) || error?.name === 'TimeoutError';
}

/** Returns the translated sentence for `error`: `errors.<reason>` for a function's refusal. */
export function getErrorMessage(t, error) {
  const defaultValue = isNetworkError(error) ? t('errors.network') : t('errors.unexpected');
  const reason = error?.details?.reason;
  return reason ? t(`errors.${reason}`, { defaultValue }) : defaultValue;
}

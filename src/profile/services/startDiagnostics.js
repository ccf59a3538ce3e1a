import isEqual from 'lodash.isequal';
import { createErrorReport } from '../../../functions/domain/errorReport.js';
import { readStoredValue, writeCachedValue } from '../../account/services/storedValue.js';

const UNSENT_REPORTS_KEY = 'unsentErrorReports';
const MAX_REPORT_COUNT = 5;

/**
 * Sends uncaught errors to `reportError` while `diagnosticsOptIn` is on, at most MAX_REPORT_COUNT
 * distinct ones per run. A fatal error ends the process before its request leaves, so a report is
 * stored first, and the next start sends what is left. Returns the stop function.
 */
export function startDiagnostics({ adapters, settingsStore, platform }) {
  const { backend, device, errors, storage } = adapters;
  const recordedReports = [];
  const unsentReports = new Set();

  const isEnabled = () => settingsStore.getState().diagnosticsOptIn;
  const storeUnsentReports = () =>
    writeCachedValue(storage, UNSENT_REPORTS_KEY, [...unsentReports]);

  async function sendReport(report) {
    unsentReports.add(report);
    await storeUnsentReports();
    try {
      await backend.callFunction('reportError', report);
      unsentReports.delete(report);
      await storeUnsentReports();
    } catch (error) {
      console.warn('reportError failed', error.code);
    }
  }

  function recordReport(report) {
    const isDuplicate = recordedReports.some((recorded) => isEqual(recorded, report));
    if (!isEnabled() || isDuplicate || recordedReports.length >= MAX_REPORT_COUNT) return;
    recordedReports.push(report);
    sendReport(report);
  }

  async function sendStoredReports() {
    const storedReports = await readStoredValue(storage, UNSENT_REPORTS_KEY);
    if (!storedReports) return;
    await storeUnsentReports();
    storedReports.forEach(recordReport);
  }

  // Until the settings load, the traveler's choice is unknown and nothing is recorded.
  let unsubscribeErrors = null;
  function subscribeToErrors() {
    if (unsubscribeErrors || !settingsStore.getState().isLoaded) return;
    const build = { appVersion: device.appVersion, platform };
    unsubscribeErrors = errors.subscribe((error) => recordReport(createErrorReport(error, build)));
    sendStoredReports();
  }

  const unsubscribeSettings = settingsStore.subscribe(subscribeToErrors);
  subscribeToErrors();
  return () => {
    unsubscribeSettings();
    unsubscribeErrors?.();
  };
}

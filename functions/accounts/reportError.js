import { warn } from 'firebase-functions/logger';
import { consumeRateLimit } from '../common/rateLimit.js';
import { errorReportSchema } from '../domain/errorReport.js';

const RATE_LIMIT = { action: 'reportError', maxCount: 30, windowMs: 3_600_000 };

export const requestSchema = errorReportSchema;

/** Logs the report without the caller's id or IP address. */
export async function handleRequest(report, caller) {
  await consumeRateLimit({ ...RATE_LIMIT, subject: caller.uid ?? caller.ipAddress });
  warn('uncaught app error', { report });
}

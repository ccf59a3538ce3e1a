import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { exportRequestSchema } from '../domain/suggestion.js';
import { readSuggestion } from './suggestionDocuments.js';

export const requestSchema = exportRequestSchema;

/** Queues the first export of an approved suggestion, or the retry of a failed one. */
export async function handleRequest({ suggestionId }) {
  await getDatabase().runTransaction(async (transaction) => {
    const { reference, suggestion } = await readSuggestion(transaction, suggestionId);
    if (suggestion.status !== 'approved') {
      const message = `status must be approved, got ${suggestion.status}`;
      throw createRefusal('failed-precondition', 'invalid-request', message);
    }
    if (suggestion.osmExport === 'none' || suggestion.osmExport === 'failed') {
      transaction.update(reference, { osmExport: 'queued', osmExportError: null });
    }
  });
}

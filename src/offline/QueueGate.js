import { useStore } from 'zustand';
import { useServices } from '../core/ServicesContext.js';
import ErrorState from '../ui/ErrorState.js';

/** Renders `children`, or an error with Retry when the account's stored data cannot be read. */
export default function QueueGate({ children }) {
  const { operationQueue } = useServices();
  const loadError = useStore(operationQueue.store, (state) => state.loadError);
  return loadError ? <ErrorState error={loadError} onRetry={operationQueue.retryLoad} /> : children;
}

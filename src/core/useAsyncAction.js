import { useState } from 'react';

/**
 * Tracks the progress and failure of `action`. `runAction(...args)` never rejects: it resolves
 * with true on success, and with false after storing the failure in `error`.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isPending: false, error: null });

  async function runAction(...actionArguments) {
    setState({ isPending: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isPending: false, error: null });
      return true;
    } catch (error) {
      setState({ isPending: false, error });
      return false;
    }
  }

  return { ...state, runAction };
}

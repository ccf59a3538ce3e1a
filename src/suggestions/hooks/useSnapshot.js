import { onSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';

const INITIAL_STATE = { snapshot: null, error: null };
const UNAVAILABLE_ERROR = Object.assign(new Error('client is offline'), { code: 'unavailable' });

/** Offline, Firestore reports data that it never loaded as absent, which is not an empty result. */
function isUnavailable(snapshot) {
  return snapshot.metadata.fromCache && (snapshot.empty ?? !snapshot.exists());
}

/**
 * Listens to a memoized Firestore query or document reference. Returns `{ snapshot, error, retryLoad }`.
 * When `source` changes, the previous snapshot stays until the next one arrives.
 */
export function useSnapshot(source) {
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const handleError = (error) => setState(({ snapshot }) => ({ snapshot, error }));
    function handleSnapshot(snapshot) {
      if (isUnavailable(snapshot)) handleError(UNAVAILABLE_ERROR);
      else setState({ snapshot, error: null });
    }
    return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }, [source, attemptCount]);

  function retryLoad() {
    setState(({ snapshot }) => ({ snapshot, error: null }));
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryLoad };
}

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';
import { useCurrentTime } from '../../places/hooks/useCurrentTime.js';
import { findNearestInResponse, hasEnoughMatches, NO_RESULT } from '../services/findNearest.js';
import { useRetry } from './useRetry.js';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 20_000;
// A place that has opened since the request is missing from an `open_now` response.
const OPEN_NOW_MAX_AGE_MS = 5 * 60_000;
const MIN_MOVE_METERS = 100;

/** Returns true when asking again from `origin` would add little to `response`. */
function isResponseSufficient(response, { result, origin, nowMs }) {
  const needsOpenStatus = response.filters.conditions.includes('open_now');
  if (needsOpenStatus && nowMs - response.nowMs > OPEN_NOW_MAX_AGE_MS) return false;
  const maxMoveMeters = Math.max(MIN_MOVE_METERS, response.radiusMeters / 10);
  return hasEnoughMatches(result) || getDistanceMeters(response.origin, origin) <= maxMoveMeters;
}

/**
 * Asks the server for the nearest matches while `isNeeded`, and reuses its answer as `origin`
 * moves. Returns `{ result, status }`; `status` is `idle`, `loading` or `failed`.
 */
export function useDistantPlaces({ origin, filters, isNeeded }) {
  const { adapters, placeRepository } = useServices();
  const revision = useStore(placeRepository.cellStore, (state) => state.revision);
  const isConnected = useIsConnected();
  const nowMs = useCurrentTime().getTime();
  const [lastResponse, setLastResponse] = useState(null);
  const [failure, setFailure] = useState(null);
  const [attemptCount] = useRetry(failure, RETRY_DELAY_MS);

  const response =
    lastResponse?.filters === filters && lastResponse.revision === revision ? lastResponse : null;
  const result = useMemo(
    () => (response ? findNearestInResponse(response, { origin, filters, nowMs }) : NO_RESULT),
    [response, origin, filters, nowMs],
  );
  const needsRequest =
    isNeeded && !(response && isResponseSufficient(response, { result, origin, nowMs }));

  // Not a dependency of the effect: a moving traveler would otherwise cancel every request.
  const requestPlaces = useEffectEvent(async () => {
    const request = { origin: { lat: origin.lat, lon: origin.lon }, filters, nowMs };
    const answer = await adapters.backend.callFunction('findNearestPlaces', request, {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    return { ...request, ...answer, revision };
  });

  useEffect(() => {
    if (!needsRequest || !isConnected) return undefined;
    let isCurrent = true;
    requestPlaces().then(
      (nextResponse) => isCurrent && setLastResponse(nextResponse),
      (error) => isCurrent && setFailure(error),
    );
    return () => {
      isCurrent = false;
      setFailure(null);
    };
  }, [needsRequest, isConnected, filters, revision, response, attemptCount]);

  if (!needsRequest) return { result, status: 'idle' };
  return { result, status: failure || !isConnected ? 'failed' : 'loading' };
}

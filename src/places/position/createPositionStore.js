import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

const FIX_TIMEOUT_MS = 15_000;

/**
 * Tracks the device's position while the app is in the foreground.
 *
 * `status` is `checking`, `undetermined`, `denied`, `blocked`, `servicesOff`, `locating`, `timeout`
 * or `available`. `position` is `{ lat, lon }` when the status is `available`, and null otherwise.
 * `requestPosition()` asks for permission if necessary and resolves to the position or null.
 */
export function createPositionStore(
  { location, appState },
  { fixTimeoutMs = FIX_TIMEOUT_MS } = {},
) {
  let isAppActive = true;
  let stopWatchPromise = null;
  // False for a position from before the app was last in the background.
  let isPositionCurrent = false;

  const positionStore = createStore(() => ({
    status: 'checking',
    position: null,
    requestPosition: () => updatePosition(() => location.requestPermission()),
  }));

  function setPosition({ lat, lon }) {
    isPositionCurrent = true;
    const previous = positionStore.getState().position;
    if (previous?.lat === lat && previous.lon === lon) return;
    positionStore.setState({ status: 'available', position: { lat, lon } });
  }

  function stopWatching() {
    isPositionCurrent = false;
    stopWatchPromise?.then((stopWatch) => stopWatch?.());
    stopWatchPromise = null;
  }

  function startWatching() {
    if (!isAppActive) return;
    stopWatchPromise ??= location.watchPosition(setPosition).catch(() => {
      // The single fix still works, and the next update tries to watch again.
      stopWatchPromise = null;
    });
  }

  async function getUnavailableStatus(getPermission) {
    const permission = await getPermission();
    if (permission !== 'granted') return permission;
    return (await location.hasServicesEnabled()) ? null : 'servicesOff';
  }

  async function acquireFix() {
    if (!positionStore.getState().position) positionStore.setState({ status: 'locating' });
    startWatching();
    setPosition(await pTimeout(location.getCurrentPosition(), { milliseconds: fixTimeoutMs }));
  }

  async function updatePosition(getPermission) {
    try {
      const status = await getUnavailableStatus(getPermission);
      if (status) {
        stopWatching();
        positionStore.setState({ status, position: null });
      } else if (!isPositionCurrent || !stopWatchPromise) {
        await acquireFix();
      }
    } catch {
      // The watch stays on, so a late fix ends this state.
      if (!isPositionCurrent) positionStore.setState({ status: 'timeout', position: null });
    }
    return positionStore.getState().position;
  }

  function handleAppState(isActive) {
    isAppActive = isActive;
    if (isActive) updatePosition(() => location.getPermission());
    else stopWatching();
  }

  function startTracking() {
    const unsubscribe = appState.subscribe(handleAppState);
    handleAppState(true);
    return () => {
      unsubscribe();
      handleAppState(false);
    };
  }

  return { positionStore, start: startTracking };
}

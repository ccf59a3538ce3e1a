import * as Location from 'expo-location';

const FIX_OPTIONS = {
  // Balanced accuracy relies on network positioning, which fails where there is no signal.
  accuracy: Location.Accuracy.High,
  // Declining Android's dialog returns the app to the foreground, which requests another fix.
  mayShowUserSettingsDialog: false,
};
const WATCH_OPTIONS = { ...FIX_OPTIONS, distanceInterval: 10, timeInterval: 3000 };
const MAX_CACHED_POSITION_AGE_MS = 30_000;
const MAX_CACHED_POSITION_ERROR_METERS = 100;

function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function toPoint({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Foreground location. A permission is 'granted', 'undetermined', 'denied' or 'blocked'. */
export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  /** Has no timeout of its own. */
  async getCurrentPosition() {
    const cachedPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_CACHED_POSITION_AGE_MS,
      requiredAccuracy: MAX_CACHED_POSITION_ERROR_METERS,
    });
    return toPoint(cachedPosition ?? (await Location.getCurrentPositionAsync(FIX_OPTIONS)));
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toPoint(position)),
    );
    return () => subscription.remove();
  },
};

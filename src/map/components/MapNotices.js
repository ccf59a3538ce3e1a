import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import LocationBanner from './LocationBanner.js';
import ViewHint from './ViewHint.js';

const LOCATION_ERROR_STATUSES = ['denied', 'blocked', 'servicesOff', 'timeout'];

/** The location banner and the view's `hint`. `bannerProps` go to LocationBanner. */
export default function MapNotices({ isLocationBannerShown, hint, onPressHint, ...bannerProps }) {
  const { status } = useDevicePosition();
  const hasBanner = isLocationBannerShown && LOCATION_ERROR_STATUSES.includes(status);
  // Below the banner, a hint reaches the sheet's controls on a small screen. `zoomIn` is omitted
  // there, because it would accompany every banner on the world view.
  const hasHint = Boolean(hint) && !(hasBanner && hint === 'zoomIn');

  return (
    <>
      {hasBanner && <LocationBanner status={status} {...bannerProps} />}
      {hasHint && <ViewHint hint={hint} onPress={onPressHint} />}
    </>
  );
}

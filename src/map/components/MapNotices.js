import LocationBanner from './LocationBanner.js';
import ViewHint from './ViewHint.js';

/** The location banner and the view's `hint`. `bannerProps` go to LocationBanner. */
export default function MapNotices({ bannerStatus, hint, onPressHint, ...bannerProps }) {
  // Below the banner, a hint reaches the sheet's controls on a small screen. `zoomIn` is omitted
  // there, because it would accompany every banner on the world view.
  const hasHint = Boolean(hint) && !(bannerStatus && hint === 'zoomIn');

  return (
    <>
      {bannerStatus && <LocationBanner status={bannerStatus} {...bannerProps} />}
      {hasHint && <ViewHint hint={hint} onPress={onPressHint} />}
    </>
  );
}

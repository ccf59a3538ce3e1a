import { useState } from 'react';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';

const ERROR_STATUSES = ['denied', 'blocked', 'servicesOff', 'timeout'];

/** `bannerStatus` is the location status that the banner reports, or null without a banner. */
export function useLocationBanner() {
  const { status } = useDevicePosition();
  const [isDismissed, setIsDismissed] = useState(false);
  const hasBanner = !isDismissed && ERROR_STATUSES.includes(status);
  return { bannerStatus: hasBanner ? status : null, setIsDismissed };
}

import isEqual from 'lodash.isequal';
import { useEffect, useState } from 'react';
import { useServices } from '../core/ServicesContext.js';

/** Returns the device's locale. Android can change it while the app is in the background. */
export function useDeviceLocale() {
  const { appState, device } = useServices().adapters;
  const [locale, setLocale] = useState(device.getLocale);

  useEffect(() => {
    return appState.subscribe(() => {
      const currentLocale = device.getLocale();
      setLocale((previous) => (isEqual(previous, currentLocale) ? previous : currentLocale));
    });
  }, [appState, device]);

  return locale;
}

import { useEffect, useState } from 'react';
import { MS_PER_MINUTE } from '../../../functions/domain/localTime.js';
import { useServices } from '../../core/ServicesContext.js';

/** Returns a Date that is renewed on each full minute and when the app returns to the foreground. */
export function useCurrentTime() {
  const { clock, appState } = useServices().adapters;
  const [now, setNow] = useState(() => new Date(clock.getTimeMs()));

  useEffect(() => {
    const updateTime = () => setNow(new Date(clock.getTimeMs()));
    const timeoutId = setTimeout(updateTime, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
    const unsubscribe = appState.subscribe((isActive) => isActive && updateTime());
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, clock, now]);

  return now;
}

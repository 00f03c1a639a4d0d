import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

export const CLOCK_POLL_INTERVAL_MS = 10000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/**
 * Returns the primitive that `getSnapshot` derives from the time or the zone, and
 * renders again when it changes.
 */
export function useClockSnapshot(getSnapshot) {
  return useSyncExternalStore(subscribeToClock, getSnapshot);
}

import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `onChange(isActive)` when the app enters or leaves the foreground. */
export function useAppStateChange(onChange) {
  const reportState = useEffectEvent(state => onChange(state === 'active'));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      reportState(state),
    );
    return () => subscription.remove();
  }, []);
}

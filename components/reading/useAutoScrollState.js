import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppStateChange} from '../../hooks/useAppStateChange';

/** Auto-scroll is off, running or paused. Leaving the page or the app pauses it. */
export function useAutoScrollState() {
  const [status, setStatus] = useState('off');
  const pause = useCallback(
    () => setStatus(current => (current === 'running' ? 'paused' : current)),
    [],
  );

  useAppStateChange(pause);
  useFocusEffect(useCallback(() => pause, [pause]));

  return {
    isOpen: status !== 'off',
    isRunning: status === 'running',
    start: () => setStatus('running'),
    pause,
    close: () => setStatus('off'),
  };
}

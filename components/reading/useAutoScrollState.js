import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useContentWidth} from '../../hooks/useContentWidth';

/** Auto-scroll is off, running or paused. A rotation or leaving pauses it. */
export function useAutoScrollState() {
  const [status, setStatus] = useState('off');
  const pause = useCallback(
    () => setStatus(current => (current === 'running' ? 'paused' : current)),
    [],
  );

  const contentWidth = useContentWidth();

  useEffect(pause, [contentWidth, pause]);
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

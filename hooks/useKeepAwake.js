import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {useServices} from './useServices';

/** Keeps the display on while `isEnabled` holds and the page has focus. */
export function useKeepAwake(isEnabled) {
  const {keepAwake} = useServices();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }, [isEnabled, keepAwake, tag]),
  );
}

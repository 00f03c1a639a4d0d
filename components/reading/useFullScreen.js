import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useSetting} from '../../hooks/useSetting';

/** Returns `[isFullScreen, setIsFullScreen]`. Android's back button exits it. */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useSetting('fullScreen');

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsFullScreen(false);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isFullScreen, setIsFullScreen]),
  );

  return [isFullScreen, setIsFullScreen];
}

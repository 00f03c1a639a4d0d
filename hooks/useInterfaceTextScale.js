import {useWindowDimensions} from 'react-native';
import {useAppTheme} from './useAppTheme';

/** Returns the interface size combined with the system font scale. */
export function useInterfaceTextScale() {
  const {maxFontScale, uiScale} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  return uiScale * Math.min(fontScale, maxFontScale);
}

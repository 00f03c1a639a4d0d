import {useWindowDimensions} from 'react-native';
import {MAX_SYSTEM_FONT_SCALE} from '../styles/tokens';
import {useAppTheme} from './useAppTheme';

/** Returns the interface size combined with the system font scale. */
export function useInterfaceTextScale() {
  const {uiScale} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  return uiScale * Math.min(fontScale, MAX_SYSTEM_FONT_SCALE);
}

import {combineScales} from '../styles/combineScales';
import {useAppTheme} from './useAppTheme';
import {useSetting} from './useSetting';

/** Returns the text size combined with the system font scale. */
export function useReadingTextScale() {
  const [textScale] = useSetting('textScale');
  return combineScales('reading', textScale, useAppTheme().display);
}

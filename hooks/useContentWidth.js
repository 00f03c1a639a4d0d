import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH} from '../styles/tokens';

/** Returns the width of the content column, with its padding. */
export function useContentWidth() {
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  return Math.min(width - 2 * Math.max(left, right), MAX_CONTENT_WIDTH);
}

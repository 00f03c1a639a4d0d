import {useEffect} from 'react';
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useSetting} from '../../hooks/useSetting';

const POINTS_PER_SECOND_PER_LEVEL = 4;
const END_DELAY_MS = 1500;
const MAX_FRAME_DURATION_MS = 100;

/**
 * Scrolls the list on the UI thread while `isRunning`, and calls `onEnd` at its
 * end. Returns a function that stops the loop without waiting for a render.
 */
export function useAutoScrollLoop({
  listRef,
  isRunning,
  contentHeight,
  viewportHeight,
  onEnd,
}) {
  const [speedLevel] = useSetting('autoScrollSpeed');
  const [textScale] = useSetting('textScale');
  const scrollViewRef = useAnimatedRef();
  const offset = useSharedValue(0);
  const hasEnded = useSharedValue(false);
  const pointsPerMs =
    (speedLevel * POINTS_PER_SECOND_PER_LEVEL * textScale) / 1000;

  const frameLoop = useFrameCallback(({timeSincePreviousFrame}) => {
    if (hasEnded.get() || contentHeight.get() === 0) {
      return;
    }
    const elapsedMs = Math.min(
      timeSincePreviousFrame ?? 0,
      MAX_FRAME_DURATION_MS,
    );
    const maxOffset = Math.max(0, contentHeight.get() - viewportHeight);
    offset.set(offset.get() + elapsedMs * pointsPerMs);
    scrollTo(scrollViewRef, 0, Math.min(offset.get(), maxOffset), false);
    if (offset.get() >= maxOffset + END_DELAY_MS * pointsPerMs) {
      hasEnded.set(true);
      scheduleOnRN(onEnd);
    }
  }, false);

  useEffect(() => {
    if (isRunning) {
      hasEnded.set(false);
      scrollViewRef(listRef.current.getNativeScrollRef());
      offset.set(listRef.current.getAbsoluteLastScrollOffset());
    }
    frameLoop.setActive(isRunning);
  }, [frameLoop, hasEnded, isRunning, listRef, offset, scrollViewRef]);

  return () => frameLoop.setActive(false);
}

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
const MAX_FRAME_DURATION_MS = 100;

/**
 * Scrolls the list on the UI thread while `isRunning`. The offset runs on past
 * the last scrollable point, which leaves time to read the final screenful
 * before `onEnd` is called. Returns a function that stops the loop without
 * waiting for a render.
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
  const pointsPerMs =
    (speedLevel * POINTS_PER_SECOND_PER_LEVEL * textScale) / 1000;

  const frameLoop = useFrameCallback(({timeSincePreviousFrame}) => {
    if (offset.get() >= contentHeight.get()) {
      return;
    }
    const elapsedMs = Math.min(
      timeSincePreviousFrame ?? 0,
      MAX_FRAME_DURATION_MS,
    );
    const maxOffset = Math.max(0, contentHeight.get() - viewportHeight.get());
    offset.set(offset.get() + elapsedMs * pointsPerMs);
    scrollTo(scrollViewRef, 0, Math.min(offset.get(), maxOffset), false);
    if (offset.get() >= contentHeight.get()) {
      scheduleOnRN(onEnd);
    }
  }, false);

  useEffect(() => {
    if (isRunning) {
      scrollViewRef(listRef.current.getNativeScrollRef());
      offset.set(listRef.current.getAbsoluteLastScrollOffset());
    }
    frameLoop.setActive(isRunning);
  }, [frameLoop, isRunning, listRef, offset, scrollViewRef]);

  return () => frameLoop.setActive(false);
}

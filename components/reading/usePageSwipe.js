import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {BACK_GESTURE_WIDTH} from '../../styles/tokens';

const ACTIVATION_DISTANCE = 20;
const TURN_DISTANCE = 70;
const FOLLOW_RATIO = 0.5;
const BOUNDARY_FOLLOW_RATIO = 0.12;

/** Pages turn as in a Hebrew book: a swipe to the right is the next page. */
export function usePageSwipe({onPrevious, onNext}) {
  const offsetX = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .withTestId('reading.swipe')
    .enabled(Boolean(onPrevious || onNext))
    .maxPointers(1)
    .hitSlop({left: -BACK_GESTURE_WIDTH, right: -BACK_GESTURE_WIDTH})
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => {
      const onTurn = translationX > 0 ? onNext : onPrevious;
      offsetX.set(
        translationX * (onTurn ? FOLLOW_RATIO : BOUNDARY_FOLLOW_RATIO),
      );
    })
    .onEnd(({translationX}, isSuccessful) => {
      const onTurn = translationX > 0 ? onNext : onPrevious;
      offsetX.set(withTiming(0));
      if (isSuccessful && onTurn && Math.abs(translationX) >= TURN_DISTANCE) {
        scheduleOnRN(onTurn);
      }
    });

  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  return {swipeGesture, swipeStyle};
}

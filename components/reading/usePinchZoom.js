import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useSetting} from '../../hooks/useSetting';
import {TEXT_SCALE, snapToRange} from '../../logic/settings/scales';

const ZOOM_DURATION_MS = 180;
const FADE_OUT_DURATION_MS = 60;
const FADE_IN_DURATION_MS = 200;

/** Resolves on the frame after `sharedValue` has reached `target`. */
function animateValue(sharedValue, target, duration) {
  return new Promise(resolve => {
    const resolveNextFrame = () => requestAnimationFrame(resolve);
    sharedValue.set(
      withTiming(target, {duration}, () => scheduleOnRN(resolveNextFrame)),
    );
  });
}

/**
 * Scales the list on the UI thread during a pinch or a reset, and commits the
 * text size once, at the end. `onBeforeCommit` receives the focal point's y.
 */
export function usePinchZoom({viewportHeight, onBeforeCommit}) {
  const [textScale, setTextScale] = useSetting('textScale');
  const [isZooming, setIsZooming] = useState(false);
  const zoom = useSharedValue(1);
  const opacity = useSharedValue(1);
  const focalY = useSharedValue(0);
  const minZoom = TEXT_SCALE.min / textScale;
  const maxZoom = TEXT_SCALE.max / textScale;

  async function commitZoom(finalZoom, finalFocalY) {
    const newTextScale = snapToRange(textScale * finalZoom, TEXT_SCALE);
    if (newTextScale === textScale) {
      await animateValue(zoom, 1, ZOOM_DURATION_MS);
    } else {
      // The transform, the layout and the scroll offset change in different
      // frames, so a short fade covers the change.
      await animateValue(opacity, 0, FADE_OUT_DURATION_MS);
      await animateValue(zoom, 1, 0);
      onBeforeCommit(finalFocalY);
      setTextScale(newTextScale);
      requestAnimationFrame(() =>
        animateValue(opacity, 1, FADE_IN_DURATION_MS),
      );
    }
    setIsZooming(false);
  }

  async function resetTextSize() {
    const finalZoom = TEXT_SCALE.base / textScale;
    focalY.set(0);
    await animateValue(zoom, finalZoom, ZOOM_DURATION_MS);
    await commitZoom(finalZoom, 0);
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('reading.pinch')
    .onTouchesDown(({allTouches: [first, second = first]}) => {
      focalY.set((first.y + second.y) / 2);
    })
    .onStart(() => {
      scheduleOnRN(setIsZooming, true);
    })
    .onUpdate(event => {
      zoom.set(Math.min(maxZoom, Math.max(minZoom, event.scale)));
    })
    .onEnd(() => {
      scheduleOnRN(commitZoom, zoom.get(), focalY.get());
    });

  const zoomStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      {translateY: (focalY.get() - viewportHeight / 2) * (1 - zoom.get())},
      {scale: zoom.get()},
    ],
  }));

  return {pinchGesture, zoomStyle, isZooming, resetTextSize};
}

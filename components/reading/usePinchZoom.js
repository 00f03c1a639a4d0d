import {useCallback, useLayoutEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useSetting} from '../../hooks/useSetting';
import {TEXT_SCALE, snapToRange} from '../../logic/settings/scales';

const RESET_DURATION_MS = 180;

/**
 * Scales the list on the UI thread during a pinch or a reset, and commits the
 * text size once, at the end. `onBeforeCommit` receives the focal point's y.
 */
export function usePinchZoom({viewportHeight, onBeforeCommit}) {
  const [textScale, setTextScale] = useSetting('textScale');
  const [isZooming, setIsZooming] = useState(false);
  const zoom = useSharedValue(1);
  const focalY = useSharedValue(0);
  const minZoom = TEXT_SCALE.min / textScale;
  const maxZoom = TEXT_SCALE.max / textScale;

  const removeTransform = useCallback(
    duration =>
      zoom.set(
        withTiming(1, {duration}, () => scheduleOnRN(setIsZooming, false)),
      ),
    [zoom],
  );

  useLayoutEffect(() => removeTransform(0), [textScale, removeTransform]);

  function commitZoom(finalZoom, finalFocalY) {
    const newTextScale = snapToRange(textScale * finalZoom, TEXT_SCALE);
    if (newTextScale === textScale) {
      removeTransform(RESET_DURATION_MS);
      return;
    }
    onBeforeCommit(finalFocalY);
    setTextScale(newTextScale);
  }

  function resetTextSize() {
    const finalZoom = TEXT_SCALE.base / textScale;
    setIsZooming(true);
    focalY.set(0);
    zoom.set(
      withTiming(finalZoom, {duration: RESET_DURATION_MS}, isFinished => {
        if (isFinished) {
          scheduleOnRN(commitZoom, finalZoom, 0);
        }
      }),
    );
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
    transform: [
      {
        translateY: (focalY.get() - viewportHeight / 2) * (1 - zoom.get()),
      },
      {scale: zoom.get()},
    ],
  }));

  return {pinchGesture, zoomStyle, isZooming, resetTextSize};
}

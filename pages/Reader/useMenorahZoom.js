import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export const MENORAH_ZOOM = {min: 1, max: 3, step: 0.5};

/**
 * Pinch and drag for a drawing of `width` by `height`. The drawing is laid out
 * again at `zoom` after each pinch, which keeps its text sharp.
 */
export function useMenorahZoom(width, height) {
  const [zoom, setZoom] = useState(1);
  const liveZoom = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});

  function moveBy(deltaX, deltaY, currentZoom) {
    'worklet';
    const maxX = (width * (currentZoom - 1)) / 2;
    const maxY = (height * (currentZoom - 1)) / 2;
    const {x, y} = offset.get();
    offset.set({
      x: clamp(x + deltaX, -maxX, maxX),
      y: clamp(y + deltaY, -maxY, maxY),
    });
  }

  function changeZoom(newZoom) {
    liveZoom.set(newZoom);
    moveBy(0, 0, newZoom);
    setZoom(newZoom);
  }

  const pinchGesture = Gesture.Pinch()
    .onUpdate(({scale}) => {
      liveZoom.set(clamp(zoom * scale, MENORAH_ZOOM.min, MENORAH_ZOOM.max));
      moveBy(0, 0, liveZoom.get());
    })
    .onEnd(() => scheduleOnRN(setZoom, liveZoom.get()));
  // The short distance lets the drag win over scrolling and page turning.
  const dragGesture = Gesture.Pan()
    .enabled(zoom > 1)
    .minDistance(2)
    .onChange(({changeX, changeY}) => moveBy(changeX, changeY, liveZoom.get()));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.get().x},
      {translateY: offset.get().y},
      {scale: liveZoom.get() / zoom},
    ],
  }));

  return {
    zoom,
    changeZoom,
    zoomStyle,
    gesture: Gesture.Simultaneous(pinchGesture, dragGesture),
  };
}

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {RADIUS} from '../../styles/tokens';

const THUMB_SIZE = 30;
const ACCESSIBILITY_STEPS = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map(name => ({
  name,
}));

/** One control, tapped or dragged, with a stop for each of `groups`. */
export default function QuickJumpRail({groups, activeIndex, onSelect}) {
  const {colors, scaleSize, targetSize, uiScale} = useAppTheme();
  const [height, setHeight] = useState(0);
  const thumbSize = scaleSize(THUMB_SIZE);
  const stopSpacing = Math.max(1, (height - thumbSize) / (groups.length - 1));
  const labelInterval = Math.ceil((0.8 * thumbSize) / stopSpacing);
  const hasLabel = index =>
    index === activeIndex ||
    (index % labelInterval === 0 &&
      Math.abs(index - activeIndex) >= labelInterval);

  function selectStop(index) {
    onSelect(Math.min(groups.length - 1, Math.max(0, index)));
  }

  const getStopIndex = ({y}) => Math.round((y - thumbSize / 2) / stopSpacing);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-2, 2])
    .onUpdate(event => {
      if (getStopIndex(event) !== activeIndex) {
        selectStop(getStopIndex(event));
      }
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(thumbSize)
    .maxDuration(5000)
    .onStart(event => selectStop(getStopIndex(event)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        testID="psalmsIndex.rail"
        accessible
        accessibilityRole="adjustable"
        aria-label={translate('psalmsIndex.quickJump')}
        aria-valuetext={groups[activeIndex].title}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectStop(activeIndex + ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        collapsable={false}
        style={[styles.rail, {minHeight: targetSize, minWidth: targetSize}]}>
        {groups.map(
          ({railLabel}, index) =>
            hasLabel(index) && (
              <View
                key={railLabel}
                style={[
                  styles.stop,
                  {
                    height: thumbSize,
                    minWidth: thumbSize,
                    top: index * stopSpacing,
                  },
                  index === activeIndex && {backgroundColor: colors.primary},
                ]}>
                <Text
                  variant="caption"
                  color={index === activeIndex ? 'onPrimary' : 'textMuted'}
                  isCentered
                  scale={uiScale}>
                  {railLabel}
                </Text>
              </View>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rail: {alignItems: 'center', flex: 1},
  stop: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
  },
});

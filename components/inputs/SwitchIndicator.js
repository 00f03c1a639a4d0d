import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '../../hooks/useAppTheme';
import {RADIUS} from '../../styles/tokens';

const TRACK_PADDING = 3;

/**
 * The picture of a switch, inside a Touchable whose role is switch. The native
 * switch cannot follow the interface size.
 */
export default function SwitchIndicator({isOn}) {
  const {colors, scaleSize} = useAppTheme();
  const thumbSize = scaleSize(22);
  const thumbTravel = scaleSize(20);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? -thumbTravel : 0, {duration: 140})},
    ],
  }));
  const trackStyle = {
    backgroundColor: isOn ? colors.primary : colors.controlOff,
    width: thumbSize + thumbTravel + 2 * TRACK_PADDING,
  };
  const thumbStyle = {
    backgroundColor: colors.onPrimary,
    height: thumbSize,
    width: thumbSize,
  };

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.pill, padding: TRACK_PADDING},
  thumb: {borderRadius: RADIUS.pill},
});

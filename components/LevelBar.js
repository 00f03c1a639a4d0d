import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../hooks/useAppTheme';

/** A decorative bar, filled from the start edge to `fraction` (0 to 1). */
export default function LevelBar({fraction, height = 4}) {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.track, {backgroundColor: colors.primaryContainer}]}>
      <View
        style={{
          backgroundColor: colors.primary,
          height,
          width: `${fraction * 100}%`,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: 2, overflow: 'hidden'},
});

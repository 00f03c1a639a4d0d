import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../hooks/useAppTheme';
import {SPACING} from '../styles/tokens';

/** A decorative rule with a diamond at its center. */
export default function Ornament() {
  const {colors} = useAppTheme();
  const fillStyle = {backgroundColor: colors.accent};

  return (
    <View style={styles.ornament}>
      <View style={[styles.line, fillStyle]} />
      <View style={[styles.diamond, fillStyle]} />
      <View style={[styles.line, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  line: {height: 1, opacity: 0.4, width: 64},
  diamond: {height: 6, transform: [{rotate: '45deg'}], width: 6},
});

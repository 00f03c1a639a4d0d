import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {RADIUS, SPACING} from '../../styles/tokens';
import Text from './Text';

export default function Tag({label, testID}) {
  const {colors} = useAppTheme();

  return (
    <View
      testID={testID}
      style={[styles.tag, {backgroundColor: colors.accentContainer}]}>
      <Text variant="caption" color="accent" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: RADIUS.card,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: 2,
  },
});

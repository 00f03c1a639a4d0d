import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../hooks/useAppTheme';
import {RADIUS, SPACING} from '../styles/tokens';
import Button from './buttons/Button';
import Icon from './Icon';
import Text from './text/Text';

/** `tone` is error, accent or primary. `action` holds the props of a Button. */
export default function Banner({
  icon,
  message,
  tone = 'error',
  action,
  testID,
}) {
  const {colors, scaleSize, targetSize} = useAppTheme();

  return (
    <View
      testID={testID}
      style={[styles.banner, {backgroundColor: colors[`${tone}Container`]}]}>
      <View
        style={[
          styles.content,
          {flexBasis: scaleSize(190), minHeight: targetSize},
        ]}>
        <Icon name={icon} color={tone} />
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    // With flexShrink, Yoga would squeeze this instead of wrapping the action.
    maxWidth: '100%',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: {flex: 1},
});

import {StyleSheet} from 'react-native';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useAppTheme} from '../../hooks/useAppTheme';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import Text from '../text/Text';

const MIN_TITLED_TOOLBAR_WIDTH = 275;

/** Turns to the previous or next page; without `onPress` it is disabled. */
export default function PageButton({
  isNext = false,
  title,
  label,
  onPress,
  testID,
}) {
  const hasTitleSpace =
    useContentWidth() / useAppTheme().interfaceTextScale >=
    MIN_TITLED_TOOLBAR_WIDTH;

  return (
    <Touchable
      testID={testID}
      label={[label, title].filter(Boolean).join(', ')}
      isDisabled={!onPress}
      contentColor="primary"
      onPress={onPress}
      style={[styles.button, isNext && styles.next]}>
      {!isNext && <Icon name="chevron-right" color="primary" />}
      {hasTitleSpace && (
        <Text color="primary" isCentered style={styles.title}>
          {title}
        </Text>
      )}
      {isNext && <Icon name="chevron-left" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flex: 1,
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
  },
  next: {justifyContent: 'flex-end'},
  title: {flexShrink: 1, fontFamily: FONTS.sansMedium},
});

import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {RADIUS} from '../../styles/tokens';
import Icon from '../Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  isTonal = false,
  color = isTonal ? 'primary' : 'text',
  style,
  ...touchableProps
}) {
  const {colors} = useAppTheme();
  const tonalStyle = {
    backgroundColor: colors.primaryContainer,
    borderRadius: RADIUS.control,
  };

  return (
    <Touchable
      contentColor={color}
      style={[styles.button, isTonal && tonalStyle, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
  },
});

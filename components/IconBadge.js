import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../hooks/useAppTheme';
import {RADIUS} from '../styles/tokens';
import Icon from './Icon';

const ICON_TO_BADGE_RATIO = 0.58;

export default function IconBadge({name, size = 40, isRound = false}) {
  const {colors, scaleSize} = useAppTheme();
  const badgeStyle = {
    backgroundColor: colors.primaryContainer,
    borderRadius: isRound ? RADIUS.pill : RADIUS.control,
    height: scaleSize(size),
    width: scaleSize(size),
  };

  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon name={name} color="primary" size={size * ICON_TO_BADGE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../text/Text';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  filled: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'primaryContainer', content: 'primary'},
  text: {content: 'primary'},
};

/** Unlike Paper's Button, this one wraps a long label instead of cutting it. */
export default function Button({
  label,
  icon,
  variant = 'filled',
  color = VARIANT_COLORS[variant].content,
  style,
  ...touchableProps
}) {
  const {colors} = useAppTheme();
  const isText = variant === 'text';
  const backgroundColor = colors[VARIANT_COLORS[variant].background];

  return (
    <Touchable
      label={label}
      contentColor={color}
      style={[
        styles.button,
        !isText && styles.padded,
        {backgroundColor},
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} color={color} size={22} />}
      <Text
        variant="strong"
        color={color}
        isCentered
        style={[styles.label, isText && styles.textLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
  },
  padded: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: {flexShrink: 1},
  textLabel: {fontFamily: FONTS.sansMedium},
});

import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {RADIUS, SPACING} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../text/Text';
import Touchable from './Touchable';

/** Unlike Paper's Chip, this one wraps its label and scales its icons. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const {colors} = useAppTheme();
  const color = isSelected ? 'primary' : 'text';
  const colorStyle = isSelected
    ? {backgroundColor: colors.primaryContainer, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.outline};

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});

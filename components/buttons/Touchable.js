import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useAppTheme} from '../../hooks/useAppTheme';
import {DISABLED_OPACITY} from '../../styles/tokens';

const PRESSED_ALPHA_HEX = '24';

/**
 * The base of every control: it has a label, a role, press feedback and the
 * minimum target size. `contentColor` is the palette role of its content.
 */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  contentColor = 'text',
  style,
  children,
  ...pressableProps
}) {
  const {colors, targetSize} = useAppTheme();

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      rippleColor={colors[contentColor] + PRESSED_ALPHA_HEX}
      style={[
        {minHeight: targetSize, minWidth: targetSize},
        style,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: DISABLED_OPACITY},
});

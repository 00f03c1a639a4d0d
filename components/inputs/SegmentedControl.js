import {StyleSheet} from 'react-native';
import {SegmentedButtons} from 'react-native-paper';
import {useAppTheme} from '../../hooks/useAppTheme';
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../styles/tokens';
import Text from '../text/Text';

const PAPER_VERTICAL_PADDING = 9;

/** `options` is `[{value, label}]`. Segments wrap when their labels do not fit. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  isDisabled = false,
  testID,
}) {
  const {colors, interfaceTextScale, targetSize} = useAppTheme();
  const lineHeight = Math.max(
    targetSize - 2 * PAPER_VERTICAL_PADDING,
    TYPOGRAPHY.segment.lineHeight * interfaceTextScale,
  );
  const buttons = options.map(option => ({
    value: option.value,
    label: (
      <Text
        variant="segment"
        color={option.value === value ? 'onPrimary' : 'text'}
        isCentered
        style={{lineHeight}}>
        {option.label}
      </Text>
    ),
    accessibilityLabel: option.label,
    disabled: isDisabled,
    labelStyle: styles.label,
    style: styles.segment,
    testID: `${testID}.${option.value}`,
  }));

  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      style={[
        styles.track,
        {backgroundColor: colors.primaryContainer},
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.control + 2, flexWrap: 'wrap', padding: 2},
  // Paper sets the end border and each corner separately.
  segment: {
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    borderEndWidth: 0,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderWidth: 0,
    flex: -1,
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
  },
  // Takes back most of Paper's fixed padding, so that five segments fit a phone.
  label: {marginHorizontal: -SPACING.md, maxWidth: 400},
  disabled: {opacity: DISABLED_OPACITY},
});

import {StyleSheet, View} from 'react-native';
import {translate} from '../../logic/localization/localization';
import {snapToRange} from '../../logic/settings/scales';
import {SPACING} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import LevelBar from '../LevelBar';
import Text from '../text/Text';

/** Minus and plus buttons around a level bar. `range` is `{min, max, step}`. */
export default function Stepper({
  label,
  value,
  valueLabel = `${Math.round(value * 100)}%`,
  range,
  onChange,
  isDisabled = false,
  testID,
}) {
  const {min, max, step} = range;

  return (
    <View style={styles.stepper}>
      <IconButton
        testID={`${testID}.decreaseButton`}
        icon="minus"
        isTonal
        label={translate('common.decrease', {label})}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(snapToRange(value - step, range))}
      />
      <View style={styles.level}>
        <View style={styles.labels}>
          <Text style={styles.label}>{label}</Text>
          <Text
            testID={`${testID}.value`}
            accessibilityLiveRegion="polite"
            variant="label"
            color="textMuted">
            {valueLabel}
          </Text>
        </View>
        <LevelBar fraction={(value - min + step) / (max - min + step)} />
      </View>
      <IconButton
        testID={`${testID}.increaseButton`}
        icon="plus"
        isTonal
        label={translate('common.increase', {label})}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(snapToRange(value + step, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  level: {flex: 1, gap: SPACING.xs},
  labels: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: {flexShrink: 1},
});

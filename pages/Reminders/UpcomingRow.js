import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SPACING} from '../../styles/tokens';

const BADGE_SIZE = 40;

export default function UpcomingRow({reminder, testID}) {
  const {colors, scaleSize} = useAppTheme();
  const {dayLabel, time, isSilenced, title, body} = reminder;

  return (
    <View
      accessible
      testID={testID}
      style={[
        styles.row,
        isSilenced && {backgroundColor: colors.accentContainer},
      ]}>
      {isSilenced ? (
        <View style={[styles.candle, {width: scaleSize(BADGE_SIZE)}]}>
          <Icon name="candle" color="accent" size={28} />
        </View>
      ) : (
        <IconBadge name="bell-outline" size={BADGE_SIZE} />
      )}
      <View style={styles.texts}>
        <View style={styles.dayLine}>
          <Text style={styles.day}>{dayLabel}</Text>
          {!isSilenced && (
            <Text variant="label" color="textMuted">
              {time}
            </Text>
          )}
        </View>
        {title && (
          <Text variant="label" color={isSilenced ? 'accent' : 'primary'}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm + 2,
  },
  candle: {alignItems: 'center'},
  texts: {flex: 1},
  dayLine: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  day: {flexShrink: 1},
});

import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SPACING} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Text from '../text/Text';

const MIN_ROW_HEIGHT = 58;

/** A row of icon, title, caption and value. `trailing` replaces its chevron. */
export default function ListRow({
  icon,
  title,
  caption,
  value,
  trailing = <Icon name="chevron-left" color="textMuted" size={22} />,
  style,
  ...touchableProps
}) {
  const {scaleSize} = useAppTheme();

  return (
    <Touchable
      label={[title, value, caption].filter(Boolean).join(', ')}
      style={[styles.row, {minHeight: scaleSize(MIN_ROW_HEIGHT)}, style]}
      {...touchableProps}>
      {icon && <IconBadge name={icon} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text style={styles.wrapping}>{title}</Text>
          {value ? (
            <Text variant="label" color="textMuted" style={styles.wrapping}>
              {value}
            </Text>
          ) : null}
        </View>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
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
  texts: {flex: 1},
  titleLine: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  wrapping: {flexShrink: 1},
});

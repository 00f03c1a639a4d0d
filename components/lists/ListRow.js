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
  isAccented = false,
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
      {icon &&
        (isAccented ? (
          <Icon name={icon} color="accent" size={32} />
        ) : (
          <IconBadge name={icon} />
        ))}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={isAccented ? 'strong' : 'body'}>{title}</Text>
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" color="textMuted" style={styles.value}>
            {value}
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
  texts: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  titles: {flexGrow: 1, maxWidth: '100%'},
  value: {flexShrink: 1},
});

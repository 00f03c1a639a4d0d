import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import Button from '../buttons/Button';
import ScrollEdgeButton from '../buttons/ScrollEdgeButton';

/** The bar under the prayer list. `action` holds the props of its Button. */
export default function PrayerListFooter({
  action,
  onScrollToTop,
  onScrollToEnd,
  testIDPrefix,
}) {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.footer, {borderColor: colors.outline}]}>
      <View style={[CONTENT_COLUMN, styles.controls]}>
        <Button variant="tonal" style={styles.action} {...action} />
        <ScrollEdgeButton
          testIDPrefix={testIDPrefix}
          edge="top"
          onPress={onScrollToTop}
        />
        <ScrollEdgeButton
          testIDPrefix={testIDPrefix}
          edge="bottom"
          onPress={onScrollToEnd}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1},
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingStart: SPACING.lg,
  },
  action: {flex: 1, marginEnd: SPACING.xs, paddingHorizontal: SPACING.sm},
});

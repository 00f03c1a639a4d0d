import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSetting} from '../../hooks/useSetting';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Icon from '../Icon';
import PrayerNote from './PrayerNote';

/** Frames text that depends on the date. `title` says when it is said. */
export default function DatedCard({
  title,
  icon = 'calendar-check-outline',
  isTinted = true,
  testID,
  children,
}) {
  const {colors} = useAppTheme();
  const [align] = useSetting('align');
  const colorStyle = isTinted
    ? {
        backgroundColor: colors.accentContainer,
        borderColor: colors.accentContainer,
      }
    : {backgroundColor: colors.surface, borderColor: colors.outline};

  return (
    <View testID={testID} style={[styles.card, colorStyle]}>
      <View style={[styles.header, align === 'center' && styles.centered]}>
        <Icon name={icon} color="accent" size={20} />
        <PrayerNote color="accent" style={styles.title}>
          {title}
        </PrayerNote>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  centered: {justifyContent: 'center'},
  title: {flexShrink: 1, fontFamily: FONTS.sansBold},
});

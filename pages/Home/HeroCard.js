import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Text from '../../components/text/Text';
import {SETTING_OPTIONS} from '../../data/store/settingsSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useSetting} from '../../hooks/useSetting';
import {
  formatHebrewDate,
  formatWeekday,
  getOccasionLabels,
} from '../../logic/calendar/dateLabels';
import {translate} from '../../logic/localization/localization';
import {formatVerseSource} from '../../logic/psalms/psalmLabels';
import {getVerseCard} from '../../logic/psalms/verseCards';
import {RADIUS, SPACING} from '../../styles/tokens';

function getCardContent(cardId, calendarDay) {
  if (cardId === 'verse') {
    const verse = getVerseCard(calendarDay.dayNumber);
    return {
      variant: 'scripture',
      title: verse.text,
      caption: formatVerseSource(verse),
      nextCardId: 'date',
    };
  }
  return {
    variant: 'display',
    title: formatHebrewDate(calendarDay),
    caption: [
      formatWeekday(calendarDay.weekday),
      ...getOccasionLabels(calendarDay),
    ].join(' · '),
    nextCardId: 'verse',
  };
}

/** The Hebrew date or the verse of the day; a tap switches between them. */
export default function HeroCard() {
  const {colors, scaleSize} = useAppTheme();
  const calendarDay = useCalendarDay();
  const [cardId, setCardId] = useSetting('homeCard');
  const {variant, title, caption, nextCardId} = getCardContent(
    cardId,
    calendarDay,
  );

  return (
    <Touchable
      testID="home.card"
      label={`${title}, ${caption}`}
      accessibilityHint={translate(`home.showCard.${nextCardId}`)}
      contentColor="onHero"
      onPress={() => setCardId(nextCardId)}
      style={[styles.card, {minHeight: scaleSize(116)}]}>
      <Text variant={variant} color="onHero">
        {title}
      </Text>
      <Text color="heroAccent">{caption}</Text>
      <View style={styles.dots}>
        {SETTING_OPTIONS.homeCard.map(id => (
          <View
            key={id}
            style={[
              styles.dot,
              {backgroundColor: colors.heroAccent},
              id === cardId && styles.activeDot,
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    justifyContent: 'flex-end',
    margin: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  dots: {flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.md},
  dot: {borderRadius: RADIUS.pill, height: 6, opacity: 0.45, width: 6},
  activeDot: {opacity: 1, width: 18},
});

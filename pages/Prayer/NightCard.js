import {StyleSheet, View} from 'react-native';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import {getTonightNumber} from '../../logic/prayers/prayerSeasons';
import {
  formatCandleName,
  formatNightName,
  formatOmerSefirah,
  formatTonight,
} from '../../logic/prayers/seasonLabels';
import {RADIUS, SPACING} from '../../styles/tokens';
import ChanukahLamp from './ChanukahLamp';
import OmerGrid from './OmerGrid';

const MAX_ILLUSTRATION_SIZE = 140;
const ILLUSTRATION_WIDTH_RATIO = 0.36;

/** Names and pictures the Omer or Chanukah night that the page shows. */
export default function NightCard({season, nightNumber, calendarDay}) {
  const {colors, interfaceTextScale} = useAppTheme();
  const size = Math.min(
    useContentWidth() * ILLUSTRATION_WIDTH_RATIO,
    MAX_ILLUSTRATION_SIZE,
  );
  const isTonight = getTonightNumber(season, calendarDay) !== null;
  const isOmer = season === 'omer';
  const Illustration = isOmer ? OmerGrid : ChanukahLamp;

  return (
    <View
      testID="prayer.nightCard"
      accessible
      style={[styles.card, {backgroundColor: colors.hero}]}>
      <View style={styles.texts}>
        <Text color="heroAccent">
          {isTonight
            ? translate(`prayers.${season}.heroLabel`, {
                tonight: formatTonight(calendarDay),
              })
            : translate('prayers.nightPicker.picked')}
        </Text>
        <Text
          testID="prayer.night"
          variant="display"
          color="onHero"
          scale={interfaceTextScale * (isOmer ? 1.9 : 1.1)}>
          {isOmer ? nightNumber : formatCandleName(nightNumber)}
        </Text>
        {isTonight && (
          <Text color="onHero">{formatNightName(calendarDay.nightDate)}</Text>
        )}
        {isOmer && (
          <Text color="heroAccent">{formatOmerSefirah(nightNumber)}</Text>
        )}
      </View>
      <Illustration nightNumber={nightNumber} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  texts: {flexGrow: 1, maxWidth: '100%'},
});

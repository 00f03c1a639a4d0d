import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {translate} from '../../logic/localization/localization';
import {loadPrayer} from '../../logic/prayers/loadPrayer';
import {getDayKey} from '../../logic/prayers/readingConditions';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import PrayerReading from './PrayerReading';
import {useReadingDay} from './useReadingDay';

export default function PrayerPage({route}) {
  const {prayerId} = route.params;
  const prayer = loadPrayer(prayerId);
  const currentDay = useCalendarDay();
  const [readingDay, refreshDay] = useReadingDay();
  const dayKey = getDayKey(prayer, readingDay);
  const isOutdated = dayKey !== getDayKey(prayer, currentDay);
  const refreshBanner = (
    <View style={[CONTENT_COLUMN, styles.banner]}>
      <Banner
        tone="primary"
        icon="update"
        message={translate('prayers.dayChanged.message')}
        action={{
          testID: 'prayer.refreshButton',
          label: translate('prayers.dayChanged.action'),
          onPress: refreshDay,
        }}
      />
    </View>
  );

  // Another prayer, or a refresh that changes the text, starts a new reading.
  return (
    <PrayerReading
      key={prayerId + dayKey}
      prayerId={prayerId}
      calendarDay={readingDay}
      footer={isOutdated && refreshBanner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {padding: SPACING.sm},
});

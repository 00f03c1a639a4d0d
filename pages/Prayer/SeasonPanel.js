import {View} from 'react-native';
import Banner from '../../components/Banner';
import Stepper from '../../components/inputs/Stepper';
import {translate} from '../../logic/localization/localization';
import {
  NIGHT_COUNT_BY_SEASON,
  getTonightNumber,
} from '../../logic/prayers/prayerSeasons';
import {getSeasonNotice} from '../../logic/prayers/seasonLabels';
import NightCard from './NightCard';
import OmerDaytimeCount from './OmerDaytimeCount';

/**
 * Shows tonight's count or candle. On other days it says when the season
 * begins, and lets the reader pick a night.
 */
export default function SeasonPanel({
  prayer,
  calendarDay,
  nightNumber,
  onPickNight,
}) {
  const {season} = prayer;
  const {omerDaytimeNumber} = calendarDay;
  const nightCount = NIGHT_COUNT_BY_SEASON[season];
  const hasNights = nightCount !== undefined;
  const notice = getSeasonNotice(season, calendarDay);
  const hasNightPicker =
    hasNights && getTonightNumber(season, calendarDay) === null;

  return (
    <>
      {notice !== null && (
        <Banner
          testID="prayer.seasonNotice"
          tone="accent"
          icon="calendar-clock-outline"
          message={notice}
        />
      )}
      {hasNights && (
        <View>
          {season === 'omer' && omerDaytimeNumber !== null && (
            <OmerDaytimeCount prayer={prayer} nightNumber={omerDaytimeNumber} />
          )}
          <NightCard
            season={season}
            nightNumber={nightNumber}
            calendarDay={calendarDay}
          />
        </View>
      )}
      {hasNightPicker && (
        <Stepper
          testID="prayer.nightPicker"
          label={translate('prayers.nightPicker.label')}
          value={nightNumber}
          valueLabel={translate('common.countOfTotal', {
            count: nightNumber,
            total: nightCount,
          })}
          range={{min: 1, max: nightCount, step: 1}}
          onChange={onPickNight}
        />
      )}
    </>
  );
}

import {useSelector} from 'react-redux';
import PrayerGroup from '../../components/prayers/PrayerGroup';
import {useOpenPrayer} from '../../components/prayers/useOpenPrayer';
import {selectPrayerListItems} from '../../data/store/prayerListSlice';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {getSeasonalPrayerIds} from '../../logic/prayers/prayerList';

/** The prayers that are in season, with tonight's count or candle. */
export default function SeasonalCards() {
  const items = useSelector(selectPrayerListItems);
  const prayerIds = getSeasonalPrayerIds(items, useCalendarDay());
  const openPrayer = useOpenPrayer();
  if (prayerIds.length === 0) {
    return null;
  }

  return (
    <PrayerGroup
      testIDPrefix="home"
      prayerIds={prayerIds}
      onOpen={openPrayer}
    />
  );
}

import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from '../../components/lists/ListRow';
import {PRAYER_ICONS} from '../../components/prayers/prayerIcons';
import {useOpenPrayer} from '../../components/prayers/useOpenPrayer';
import {selectPrayerListItems} from '../../data/store/prayerListSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useSetting} from '../../hooks/useSetting';
import {getPrayerCaption} from '../../logic/prayers/prayerCaptions';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {getSeasonalPrayerIds} from '../../logic/prayers/prayerList';
import {RADIUS} from '../../styles/tokens';

/** The prayers that are in season, with tonight's count or candle. */
export default function SeasonalCards() {
  const {colors} = useAppTheme();
  const items = useSelector(selectPrayerListItems);
  const calendarDay = useCalendarDay();
  const [rite] = useSetting('rite');
  const openPrayer = useOpenPrayer();

  return getSeasonalPrayerIds(items, calendarDay).map(prayerId => (
    <ListRow
      key={prayerId}
      testID={`home.prayer.${prayerId}`}
      icon={PRAYER_ICONS[prayerId]}
      isAccented
      title={getCatalogEntry(prayerId).title}
      caption={getPrayerCaption(prayerId, {calendarDay, rite})}
      onPress={() => openPrayer(prayerId)}
      style={[styles.card, {backgroundColor: colors.accentContainer}]}
    />
  ));
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card},
});

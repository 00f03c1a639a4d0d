import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {getPrayerCaption} from '../../logic/prayers/prayerCaptions';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {isInSeason} from '../../logic/prayers/prayerSeasons';
import {SPACING} from '../../styles/tokens';
import Icon from '../Icon';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';
import Tag from '../text/Tag';
import {PRAYER_ICONS} from './prayerIcons';

// In a narrower column the tag would leave the title too little room.
const MIN_WIDTH_FOR_SEASON_TAG = 350;

/** A card of prayers, each with its caption for today. */
export default function PrayerGroup({prayerIds, onOpen, testIDPrefix}) {
  const {scaleSize} = useAppTheme();
  const calendarDay = useCalendarDay();
  const [rite] = useSetting('rite');
  const isWide = useContentWidth() >= scaleSize(MIN_WIDTH_FOR_SEASON_TAG);

  return (
    <RowGroup testID={`${testIDPrefix}.group`}>
      {prayerIds.map(prayerId => (
        <ListRow
          key={prayerId}
          testID={`${testIDPrefix}.prayer.${prayerId}`}
          icon={PRAYER_ICONS[prayerId]}
          title={getCatalogEntry(prayerId).title}
          caption={getPrayerCaption(prayerId, {calendarDay, rite})}
          trailing={
            <View style={styles.trailing}>
              {isWide && isInSeason(prayerId, calendarDay) && (
                <Tag label={translate('prayers.inSeason')} />
              )}
              <Icon name="chevron-left" color="textMuted" size={22} />
            </View>
          }
          onPress={() => onOpen(prayerId)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
});

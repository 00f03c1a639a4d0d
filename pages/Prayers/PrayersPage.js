import {Fragment, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import Ornament from '../../components/Ornament';
import PrayerGroup from '../../components/prayers/PrayerGroup';
import PrayerListFooter from '../../components/prayers/PrayerListFooter';
import {useOpenPrayer} from '../../components/prayers/useOpenPrayer';
import {selectPrayerListItems} from '../../data/store/prayerListSlice';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {arrangePrayerList} from '../../logic/prayers/prayerList';
import {formatRiteName} from '../../logic/prayers/riteLabels';
import MorePrayersSheet from './MorePrayersSheet';

export default function PrayersPage({navigation}) {
  const scrollRef = useRef(null);
  const items = useSelector(selectPrayerListItems);
  const calendarDay = useCalendarDay();
  const [rite] = useSetting('rite');
  const [seasonalMode] = useSetting('seasonalMode');
  const [isMoreSheetVisible, setIsMoreSheetVisible] = useState(false);
  const openPrayer = useOpenPrayer();
  const {groups, hiddenIds, outOfSeasonIds} = arrangePrayerList(items, {
    calendarDay,
    seasonalMode,
  });
  const unlistedCount = hiddenIds.length + outOfSeasonIds.length;
  const editAction = {
    icon: 'pencil-outline',
    label: translate('settings.editPrayerList'),
    onPress: () => navigation.navigate('PrayerListEditor'),
  };

  return (
    <Screen testID="prayers">
      <Header
        testIDPrefix="prayers"
        title={translate('prayers.title')}
        subtitle={formatRiteName(rite)}>
        <IconButton testID="prayers.editButton" {...editAction} />
      </Header>
      <ScrollColumn ref={scrollRef}>
        {groups.length === 0 && (
          <EmptyState
            testID="prayers.empty"
            icon="eye-off-outline"
            title={translate('prayers.empty.title')}
            message={translate('prayers.empty.message')}
            action={{testID: 'prayers.empty.editButton', ...editAction}}
          />
        )}
        {groups.map((prayerIds, index) => (
          <Fragment key={prayerIds[0]}>
            {index > 0 && <Ornament />}
            <PrayerGroup
              testIDPrefix="prayers"
              prayerIds={prayerIds}
              onOpen={openPrayer}
            />
          </Fragment>
        ))}
      </ScrollColumn>
      <PrayerListFooter
        testIDPrefix="prayers"
        action={{
          testID: 'prayers.moreButton',
          icon: 'dots-horizontal',
          label:
            unlistedCount > 0
              ? translate('prayers.more.button', {total: unlistedCount})
              : translate('prayers.more.title'),
          onPress: () => setIsMoreSheetVisible(true),
        }}
        onScrollToTop={() =>
          scrollRef.current.scrollTo({y: 0, animated: false})
        }
        onScrollToEnd={() => scrollRef.current.scrollToEnd({animated: false})}
      />
      <MorePrayersSheet
        hiddenIds={hiddenIds}
        outOfSeasonIds={outOfSeasonIds}
        isVisible={isMoreSheetVisible}
        onOpen={openPrayer}
        onClose={() => setIsMoreSheetVisible(false)}
      />
    </Screen>
  );
}

import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import ReadingScreen from '../../components/reading/ReadingScreen';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {loadPrayer} from '../../logic/prayers/loadPrayer';
import {formatRiteName} from '../../logic/prayers/riteLabels';
import {formatOmerCountTitle} from '../../logic/prayers/seasonLabels';
import {SPACING} from '../../styles/tokens';
import ContentsButton from './ContentsButton';
import FoodChoice from './FoodChoice';
import OptionsBar from './OptionsBar';
import PrayerRow from './PrayerRow';
import SeasonPanel from './SeasonPanel';
import {usePrayerReading} from './usePrayerReading';

/** Returns the index of the heading above the Omer count and its blessing. */
function findCountHeadingIndex(rows) {
  const kinds = rows.map(row => row.kind);
  return kinds.lastIndexOf('heading', kinds.indexOf('count'));
}

/** One reading of a prayer, as it is said on `calendarDay`. */
export default function PrayerReading({prayerId, calendarDay, footer}) {
  const screenRef = useRef(null);
  const prayer = loadPrayer(prayerId);
  const [rite] = useSetting('rite');
  const reading = usePrayerReading(prayer, calendarDay);
  const {nightNumber} = reading.choices;
  const fallbackRite = prayer.riteFallbacks[rite];
  const countTitle = formatOmerCountTitle(nightNumber, calendarDay);
  const renderRow = useCallback(
    row => <PrayerRow row={row} countTitle={countTitle} />,
    [countTitle],
  );
  const jumpToRow = index => screenRef.current.scrollToRow(index);

  const listHeader = (
    <View style={styles.listHeader}>
      <OptionsBar
        prayerId={prayerId}
        activeInserts={reading.activeInserts}
        onJumpToCount={() => jumpToRow(findCountHeadingIndex(reading.rows))}
      />
      {fallbackRite && (
        <Banner
          testID="prayer.riteFallback"
          tone="primary"
          icon="information-outline"
          message={translate('prayers.riteFallback', {
            rite: formatRiteName(fallbackRite),
          })}
        />
      )}
      {prayer.season && (
        <SeasonPanel
          prayer={prayer}
          calendarDay={calendarDay}
          nightNumber={nightNumber}
          onPickNight={number => reading.updateChoices({nightNumber: number})}
        />
      )}
      {reading.availableChoices.foodIds.length > 0 && (
        <FoodChoice reading={reading} />
      )}
    </View>
  );

  return (
    <ReadingScreen
      ref={screenRef}
      testID="prayer"
      title={prayer.title}
      headerActions={
        <ContentsButton reading={reading} onJumpToRow={jumpToRow} />
      }
      listHeader={listHeader}
      pinnedFooter={footer}
      rows={reading.rows}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.md, paddingBottom: SPACING.sm},
});

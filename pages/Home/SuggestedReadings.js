import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import RowGroup from '../../components/lists/RowGroup';
import {dismissCatchUp, setOtherReading} from '../../data/store/progressSlice';
import {useTodaysPortionKey} from '../../hooks/useTodaysPortionKey';
import {formatWeekday} from '../../logic/calendar/dateLabels';
import {getHebrewDate} from '../../logic/calendar/hebrewDate';
import {translate} from '../../logic/localization/localization';
import {
  getPortion,
  getPortionProgress,
} from '../../logic/progress/portionProgress';
import {getSuggestions} from '../../logic/progress/suggestions';
import {
  formatPortionTitle,
  formatPosition,
} from '../../logic/psalms/psalmLabels';
import {createReading} from '../../logic/psalms/readings';
import DismissibleRow from './DismissibleRow';

/** The unfinished reading outside today's portion, and the catch-up offer. */
export default function SuggestedReadings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const progress = useSelector(state => state.progress);
  const {otherReading, missedPortionKey} = getSuggestions(
    progress,
    useTodaysPortionKey(),
  );
  if (!otherReading && !missedPortionKey) {
    return null;
  }

  function openMissedPortion() {
    const {resumePosition} = getPortionProgress(
      progress.portionRecords,
      missedPortionKey,
    );
    navigation.navigate('Reader', {...missedPortionKey, ...resumePosition});
  }

  return (
    <RowGroup>
      {otherReading && (
        <DismissibleRow
          testID="home.continueRow"
          icon="bookmark-outline"
          title={translate('home.continueReading')}
          caption={[
            createReading(otherReading.source).title,
            formatPosition(otherReading.position),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() =>
            navigation.navigate('Reader', {
              ...otherReading.source,
              ...otherReading.position,
            })
          }
          onDismiss={() => dispatch(setOtherReading(null))}
        />
      )}
      {missedPortionKey && (
        <DismissibleRow
          testID="home.catchUpRow"
          icon="history"
          title={translate('home.catchUp', {
            weekday: formatWeekday(
              getHebrewDate(missedPortionKey.dayNumber).weekday,
            ),
          })}
          caption={formatPortionTitle(getPortion(missedPortionKey))}
          onPress={openMissedPortion}
          onDismiss={() => dispatch(dismissCatchUp(missedPortionKey.dayNumber))}
        />
      )}
    </RowGroup>
  );
}

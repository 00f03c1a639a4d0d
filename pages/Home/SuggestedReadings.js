import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import RowGroup from '../../components/lists/RowGroup';
import {
  dismissCatchUp,
  setOtherReading,
  setPortionPosition,
} from '../../data/store/progressSlice';
import {useTodaysPortionKey} from '../../hooks/useTodaysPortionKey';
import {formatWeekday} from '../../logic/calendar/dateLabels';
import {getWeekday} from '../../logic/calendar/civilDate';
import {translate} from '../../logic/localization/localization';
import {getPortion} from '../../logic/progress/portionProgress';
import {getSuggestions} from '../../logic/progress/suggestions';
import {
  formatPortionTitle,
  formatPosition,
} from '../../logic/psalms/psalmLabels';
import DismissibleRow from './DismissibleRow';

function formatPortionOffer(translationKey, {dayNumber}) {
  return translate(translationKey, {
    weekday: formatWeekday(getWeekday(dayNumber)),
  });
}

/** The unfinished readings outside today's portion, and the catch-up offer. */
export default function SuggestedReadings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const progress = useSelector(state => state.progress);
  const {otherReading} = progress;
  const {interruptedRecord, missedPortionKey} = getSuggestions(
    progress,
    useTodaysPortionKey(),
  );
  if (!otherReading && !interruptedRecord && !missedPortionKey) {
    return null;
  }

  function openPortion({plan, dayNumber}) {
    navigation.navigate('Reader', {plan, dayNumber});
  }

  return (
    <RowGroup>
      {interruptedRecord && (
        <DismissibleRow
          testID="home.interruptedRow"
          icon="book-clock-outline"
          title={formatPortionOffer('home.continuePortion', interruptedRecord)}
          caption={formatPosition(interruptedRecord.position)}
          onPress={() => openPortion(interruptedRecord)}
          onDismiss={() =>
            dispatch(
              setPortionPosition({
                portionKey: interruptedRecord,
                position: null,
              }),
            )
          }
        />
      )}
      {otherReading && (
        <DismissibleRow
          testID="home.continueRow"
          icon="bookmark-outline"
          title={translate('home.continueReading')}
          caption={[
            otherReading.source.title,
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
          title={formatPortionOffer('home.catchUp', missedPortionKey)}
          caption={formatPortionTitle(getPortion(missedPortionKey))}
          onPress={() => openPortion(missedPortionKey)}
          onDismiss={() => dispatch(dismissCatchUp(missedPortionKey.dayNumber))}
        />
      )}
    </RowGroup>
  );
}

import {useDispatch, useSelector} from 'react-redux';
import IconButton from '../../components/buttons/IconButton';
import {
  selectPortionRecords,
  setChaptersRead,
} from '../../data/store/progressSlice';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {getPortionRecord} from '../../logic/progress/portionProgress';
import {getPortionChapterNumbers} from '../../logic/psalms/readingPlans';

/** Shows whether a day of the current cycle is read, and marks it by hand. */
export default function CompletionCheckbox({
  group: {title, portion, portionKey},
  testID,
}) {
  const dispatch = useDispatch();
  const isSavingEnabled = useIsSavingEnabled();
  const chapterNumbers = getPortionChapterNumbers(portion);
  const isComplete = useSelector(state => {
    const {readChapterNumbers} = getPortionRecord(
      selectPortionRecords(state),
      portionKey,
    );
    return chapterNumbers.every(chapterNumber =>
      readChapterNumbers.includes(chapterNumber),
    );
  });

  return (
    <IconButton
      testID={testID}
      role="checkbox"
      aria-checked={isComplete}
      icon={isComplete ? 'check-circle' : 'checkbox-blank-circle-outline'}
      color={isComplete ? 'primary' : 'controlOff'}
      label={translate('psalmsIndex.markRead', {title})}
      isDisabled={!isSavingEnabled}
      onPress={() =>
        dispatch(
          setChaptersRead({portionKey, chapterNumbers, isRead: !isComplete}),
        )
      }
    />
  );
}

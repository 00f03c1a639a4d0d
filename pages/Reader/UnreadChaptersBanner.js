import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import {
  selectPortionRecords,
  setChaptersRead,
} from '../../data/store/progressSlice';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {getPortionProgress} from '../../logic/progress/portionProgress';

/** Says how many chapters of the portion were skipped, if any were. */
export default function UnreadChaptersBanner({portionKey}) {
  const dispatch = useDispatch();
  const portionRecords = useSelector(selectPortionRecords);
  const isSavingEnabled = useIsSavingEnabled();
  const chapterNumbers = getPortionProgress(
    portionRecords,
    portionKey,
  ).unreadChapterNumbers;
  if (chapterNumbers.length === 0) {
    return null;
  }

  return (
    <Banner
      testID="reader.unreadChapters"
      tone="accent"
      icon="information-outline"
      message={translate('reader.completion.unread', {
        count: chapterNumbers.length,
      })}
      action={{
        testID: 'reader.markAllReadButton',
        label: translate('reader.completion.markAllRead'),
        isDisabled: !isSavingEnabled,
        onPress: () =>
          dispatch(setChaptersRead({portionKey, chapterNumbers, isRead: true})),
      }}
    />
  );
}

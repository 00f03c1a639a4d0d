import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useThrottledCallback} from 'use-debounce';
import {
  setChaptersRead,
  setOtherReading,
  setPortionPosition,
} from '../../data/store/progressSlice';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useTodaysPortionKey} from '../../hooks/useTodaysPortionKey';
import {getPortion, isSamePortion} from '../../logic/progress/portionProgress';

const POSITION_SAVE_INTERVAL_MS = 1500;

/** Stores the position in `reading`, unless `isLookup`, and the chapters read. */
export function useProgressRecorder(reading, isLookup) {
  const dispatch = useDispatch();
  const todaysPortionKey = useTodaysPortionKey();
  // Fixed on opening, so that a day turnover does not move the credit.
  const [creditedPortionKey] = useState(reading.portionKey ?? todaysPortionKey);

  function storePosition(position) {
    const {portionKey, source} = reading;
    if (isLookup) {
      return;
    }
    if (portionKey) {
      dispatch(setPortionPosition({portionKey, position}));
    }
    if (!isSamePortion(source, todaysPortionKey)) {
      dispatch(setOtherReading(position && {source, position}));
    }
  }

  const savePosition = useThrottledCallback(
    storePosition,
    POSITION_SAVE_INTERVAL_MS,
    {leading: false},
  );
  useAppStateChange(() => savePosition.flush());
  useEffect(() => () => savePosition.flush(), [savePosition]);

  function clearPosition() {
    savePosition.cancel();
    storePosition(null);
  }

  function markChapterRead(chapterNumber) {
    const {firstChapter, lastChapter} = getPortion(creditedPortionKey);
    if (
      !isLookup &&
      chapterNumber >= firstChapter &&
      chapterNumber <= lastChapter
    ) {
      dispatch(
        setChaptersRead({
          portionKey: creditedPortionKey,
          chapterNumbers: [chapterNumber],
          isRead: true,
        }),
      );
    }
  }

  return {savePosition, clearPosition, markChapterRead};
}

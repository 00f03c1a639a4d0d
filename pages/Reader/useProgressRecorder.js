import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useThrottledCallback} from 'use-debounce';
import {
  setChaptersRead,
  setOtherReading,
  setPortionPosition,
} from '../../data/store/progressSlice';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {getPositionSlot} from '../../logic/progress/readingSession';
import {getPortionChapterNumbers} from '../../logic/psalms/readingPlans';

const POSITION_SAVE_INTERVAL_MS = 1500;

/** Stores the position and the chapters read of a startReadingSession result. */
export function useProgressRecorder(session) {
  const dispatch = useDispatch();
  const {reading, portionKey, portion} = session;

  function storeInSlot(slot, position) {
    if (slot === 'portion') {
      dispatch(setPortionPosition({portionKey, position}));
    } else if (slot === 'other') {
      dispatch(setOtherReading(position && {source: reading.source, position}));
    }
  }

  const savePosition = useThrottledCallback(
    position => storeInSlot(getPositionSlot(session, position), position),
    POSITION_SAVE_INTERVAL_MS,
    {leading: false},
  );
  useAppStateChange(() => savePosition.flush());
  useEffect(() => () => savePosition.flush(), [savePosition]);

  function clearPosition() {
    const finalPosition = {
      chapterNumber: reading.chapterNumbers.at(-1),
      verseNumber: reading.lastVerse,
    };
    savePosition.cancel();
    storeInSlot(getPositionSlot(session, finalPosition), null);
  }

  function markChapterRead(chapterNumber) {
    if (getPortionChapterNumbers(portion).includes(chapterNumber)) {
      dispatch(
        setChaptersRead({
          portionKey,
          chapterNumbers: [chapterNumber],
          isRead: true,
        }),
      );
    }
  }

  return {savePosition, clearPosition, markChapterRead};
}

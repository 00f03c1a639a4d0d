import {useMemo, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {useSetting} from '../../hooks/useSetting';
import {useTodaysPortionKey} from '../../hooks/useTodaysPortionKey';
import {
  getFinalVerseNumber,
  startReadingSession,
} from '../../logic/progress/readingSession';
import {MENORAH_CHAPTER_NUMBER} from '../../logic/psalms/menorahLayout';
import {
  createPageRows,
  findInitialRowIndex,
  getVisibleVerseRange,
} from './readerRows';
import {useProgressRecorder} from './useProgressRecorder';

/**
 * The state of the Reader; startReadingSession describes `params`. The page
 * after the last chapter is the completed state, and has no `chapterNumber`.
 */
export function useReader(params) {
  const store = useStore();
  const todaysPortionKey = useTodaysPortionKey();
  const [session] = useState(() =>
    startReadingSession(params, store.getState().progress, todaysPortionKey),
  );
  const {reading, openedPosition} = session;
  const [page, setPage] = useState({
    index: Math.max(
      0,
      reading.chapterNumbers.indexOf(openedPosition.chapterNumber),
    ),
    verseNumber: openedPosition.verseNumber,
  });
  const chapterNumber = reading.chapterNumbers[page.index];
  const hasMenorah = chapterNumber === MENORAH_CHAPTER_NUMBER;
  const [layout, setLayout] = useState(
    hasMenorah && page.verseNumber > 1 ? 'verses' : 'menorah',
  );
  const [hasPrayers] = useSetting('showOpenClose');
  const recorder = useProgressRecorder(session);
  const hasReachedEndRef = useRef(false);
  // A chapter that is opened and left at once replaces no stored position.
  const hasMovedRef = useRef(false);

  const isMenorah = hasMenorah && layout === 'menorah';
  const rows = useMemo(
    () => createPageRows(session, page, {isMenorah, hasPrayers}),
    [session, page, isMenorah, hasPrayers],
  );

  function openPage(index) {
    hasReachedEndRef.current = false;
    hasMovedRef.current = true;
    setPage({index});
    if (index === reading.chapterNumbers.length) {
      recorder.clearPosition();
    }
  }

  function openNextPage() {
    if (hasReachedEndRef.current) {
      recorder.markChapterRead(chapterNumber);
    }
    openPage(page.index + 1);
  }

  function trackVisibleRows(visibleRows) {
    const {firstVerse, lastVerse} = getVisibleVerseRange(rows, visibleRows);
    const openedVerse = page.verseNumber ?? reading.firstVerse ?? 1;
    const finalVerse = getFinalVerseNumber(session, chapterNumber);
    hasReachedEndRef.current ||=
      openedVerse <= finalVerse && lastVerse >= finalVerse;
    hasMovedRef.current ||= firstVerse > openedVerse;
    if (hasMovedRef.current) {
      recorder.savePosition({chapterNumber, verseNumber: firstVerse});
    }
  }

  return {
    reading,
    pageIndex: page.index,
    chapterNumber,
    rows,
    initialRowIndex: findInitialRowIndex(rows, page.verseNumber),
    hasMenorah,
    isMenorah,
    layout,
    setLayout,
    openPreviousPage:
      page.index > 0 ? () => openPage(page.index - 1) : undefined,
    openNextPage: chapterNumber ? openNextPage : undefined,
    trackVisibleRows: chapterNumber ? trackVisibleRows : undefined,
  };
}

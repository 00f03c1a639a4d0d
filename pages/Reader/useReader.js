import {useMemo, useRef, useState} from 'react';
import {useSetting} from '../../hooks/useSetting';
import {MENORAH_CHAPTER_NUMBER} from '../../logic/psalms/menorahLayout';
import {createReading} from '../../logic/psalms/readings';
import {
  COMPLETION_ROWS,
  createChapterRows,
  describeVisibleRows,
  findInitialRowIndex,
} from './readerRows';
import {useProgressRecorder} from './useProgressRecorder';

/**
 * The state of the Reader. `params` holds a reading's source, and optionally
 * the `chapterNumber` and `verseNumber` to open at and `isLookup`. The page
 * after the last chapter is the completed state, and has no `chapterNumber`.
 */
export function useReader(params) {
  const [reading] = useState(() => createReading(params));
  const {chapterNumbers} = reading;
  const openedPageIndex = Math.max(
    0,
    chapterNumbers.indexOf(params.chapterNumber),
  );
  const [page, setPage] = useState({
    index: openedPageIndex,
    verseNumber: params.verseNumber,
  });
  const markedVerseNumber = params.isLookup ? page.verseNumber : undefined;
  const [layout, setLayout] = useState(
    markedVerseNumber ? 'verses' : 'menorah',
  );
  const [showOpenClose] = useSetting('showOpenClose');
  const recorder = useProgressRecorder(reading, params.isLookup);
  const hasReachedEndRef = useRef(false);

  const chapterNumber = chapterNumbers[page.index];
  const isMenorah =
    chapterNumber === MENORAH_CHAPTER_NUMBER && layout === 'menorah';
  const firstPageIndex = reading.isWholeBook ? openedPageIndex : 0;
  const hasOpeningPrayer = showOpenClose && page.index === firstPageIndex;
  const hasClosingPrayer =
    showOpenClose && page.index === chapterNumbers.length - 1;

  const rows = useMemo(
    () =>
      chapterNumber
        ? createChapterRows({
            reading,
            chapterNumber,
            markedVerseNumber,
            isMenorah,
            hasOpeningPrayer,
            hasClosingPrayer,
          })
        : COMPLETION_ROWS,
    [
      reading,
      chapterNumber,
      markedVerseNumber,
      isMenorah,
      hasOpeningPrayer,
      hasClosingPrayer,
    ],
  );

  function openPage(index) {
    hasReachedEndRef.current = false;
    setPage({index});
    if (index === chapterNumbers.length) {
      recorder.clearPosition();
    }
  }

  function openNextPage() {
    if (hasReachedEndRef.current) {
      recorder.markChapterRead(chapterNumber);
    }
    openPage(page.index + 1);
  }

  function trackVisibleRows(visibleRange) {
    if (chapterNumber) {
      const {verseNumber, isEndVisible} = describeVisibleRows(
        rows,
        visibleRange,
      );
      hasReachedEndRef.current ||= isEndVisible;
      recorder.savePosition({chapterNumber, verseNumber});
    }
  }

  return {
    reading,
    pageIndex: page.index,
    chapterNumber,
    rows,
    initialRowIndex: findInitialRowIndex(rows, page.verseNumber),
    isMenorah,
    layout,
    setLayout,
    openPreviousPage:
      page.index > 0 ? () => openPage(page.index - 1) : undefined,
    openNextPage: chapterNumber ? openNextPage : undefined,
    trackVisibleRows,
  };
}

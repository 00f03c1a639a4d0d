import {getVerses} from '../../logic/psalms/verses';

function createRow(type) {
  return {key: type, type};
}

function createVerseRows({reading, isLookup}, page) {
  const {chapterNumbers, firstVerse = 1, lastVerse} = reading;
  return getVerses(chapterNumbers[page.index])
    .slice(firstVerse - 1, lastVerse)
    .map(verse => ({
      key: `verse.${verse.verseNumber}`,
      type: 'verse',
      verse,
      isMarked: isLookup && verse.verseNumber === page.verseNumber,
    }));
}

/** Returns the rows of `page`: a chapter, or the completed state after the last. */
export function createPageRows(session, page, {isMenorah, hasPrayers}) {
  const {chapterNumbers, isWholeBook} = session.reading;
  const chapterNumber = chapterNumbers[page.index];
  if (!chapterNumber) {
    return [createRow('completion')];
  }
  const firstChapterNumber = isWholeBook
    ? session.openedPosition.chapterNumber
    : chapterNumbers[0];
  const textRows = isMenorah
    ? [createRow('menorah')]
    : [createRow('title'), ...createVerseRows(session, page)];
  return [
    hasPrayers &&
      chapterNumber === firstChapterNumber &&
      createRow('openingPrayer'),
    ...textRows,
    hasPrayers &&
      chapterNumber === chapterNumbers.at(-1) &&
      createRow('closingPrayer'),
    createRow('nextButton'),
  ].filter(Boolean);
}

/** Returns undefined for the first verse, so that the title stays in view. */
export function findInitialRowIndex(rows, verseNumber) {
  const index = rows.findIndex(row => row.key === `verse.${verseNumber}`);
  return rows[index - 1]?.type === 'verse' ? index : undefined;
}

/** Returns the verses nearest to the visible rows. The menorah shows them all. */
export function getVisibleVerseRange(rows, {firstIndex, lastIndex}) {
  const minIndex = rows.findIndex(row => row.verse);
  const maxIndex = rows.findLastIndex(row => row.verse);
  if (minIndex === -1) {
    return {firstVerse: 1, lastVerse: Infinity};
  }
  const getVerseNumber = index =>
    rows[Math.min(maxIndex, Math.max(minIndex, index))].verse.verseNumber;
  return {
    firstVerse: getVerseNumber(firstIndex),
    lastVerse: getVerseNumber(lastIndex),
  };
}

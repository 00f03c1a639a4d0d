import {getVerses} from '../../logic/psalms/verses';

function createVerseRows(reading, chapterNumber, markedVerseNumber) {
  const {firstVerse = 1, lastVerse} = reading;
  return getVerses(chapterNumber)
    .slice(firstVerse - 1, lastVerse)
    .map(verse => ({
      key: `verse.${verse.verseNumber}`,
      type: 'verse',
      verse,
      isMarked: verse.verseNumber === markedVerseNumber,
    }));
}

function createRow(type, fields) {
  return {key: type, type, ...fields};
}

/** Returns the rows of one chapter of `reading`. */
export function createChapterRows({
  reading,
  chapterNumber,
  markedVerseNumber,
  isMenorah,
  hasOpeningPrayer,
  hasClosingPrayer,
}) {
  const textRows = isMenorah
    ? [createRow('menorah')]
    : [
        createRow('title'),
        ...createVerseRows(reading, chapterNumber, markedVerseNumber),
      ];
  return [
    hasOpeningPrayer && createRow('openingPrayer'),
    ...textRows,
    hasClosingPrayer && createRow('closingPrayer'),
    createRow('nextButton'),
  ].filter(Boolean);
}

export const COMPLETION_ROWS = [createRow('completion')];

/** Returns undefined for the first verse, so that the title stays in view. */
export function findInitialRowIndex(rows, verseNumber) {
  const index = rows.findIndex(row => row.key === `verse.${verseNumber}`);
  return rows[index - 1]?.type === 'verse' ? index : undefined;
}

/** Returns the verse at the top of the viewport and whether the last is in it. */
export function describeVisibleRows(rows, {firstIndex, lastIndex}) {
  const lastTextIndex = rows.findLastIndex(
    row => row.type === 'verse' || row.type === 'menorah',
  );
  const topRow = rows
    .slice(Math.min(firstIndex, lastTextIndex))
    .find(row => row.type === 'verse');
  return {
    verseNumber: topRow?.verse.verseNumber ?? 1,
    isEndVisible: lastIndex >= lastTextIndex,
  };
}

import {getChapter} from '../psalms/chapters';
import {createReading} from '../psalms/readings';
import {getPortion, getPortionProgress} from './portionProgress';

function isInPortion({chapterNumber, verseNumber = 1}, portion) {
  const {
    firstChapter,
    lastChapter,
    firstVerse = 1,
    lastVerse = Infinity,
  } = portion;
  return (
    chapterNumber >= firstChapter &&
    chapterNumber <= lastChapter &&
    verseNumber >= firstVerse &&
    verseNumber <= lastVerse
  );
}

function getOpenedPosition(
  {chapterNumber, verseNumber},
  reading,
  {portionRecords},
) {
  if (chapterNumber) {
    return {chapterNumber, verseNumber};
  }
  const resumePosition =
    reading.portionKey &&
    getPortionProgress(portionRecords, reading.portionKey).resumePosition;
  return resumePosition ?? {chapterNumber: reading.chapterNumbers[0]};
}

/**
 * Fixes what must not change while the Reader is open, even if the day turns:
 * the reading, where it opens, and the portion that its chapters count toward.
 * `params` holds a reading's source, and optionally `chapterNumber`,
 * `verseNumber` and `isLookup`.
 */
export function startReadingSession(params, progress, todaysPortionKey) {
  const reading = createReading(params);
  const portionKey = reading.portionKey ?? todaysPortionKey;
  const portion = getPortion(portionKey);
  const openedPosition = getOpenedPosition(params, reading, progress);
  const isResumingOtherReading =
    progress.otherReading?.position.chapterNumber ===
    openedPosition.chapterNumber;
  const isBrowsingPortion =
    reading.isWholeBook &&
    isInPortion(openedPosition, portion) &&
    !isResumingOtherReading;

  return {
    reading,
    portionKey,
    portion,
    openedPosition,
    isLookup: Boolean(params.isLookup),
    isPortionReading: Boolean(reading.portionKey || isBrowsingPortion),
  };
}

/** Returns the stored position that `position` replaces: portion, other or none. */
export function getPositionSlot(
  {isLookup, isPortionReading, portion},
  position,
) {
  if (isLookup) {
    return 'none';
  }
  return isPortionReading && isInPortion(position, portion)
    ? 'portion'
    : 'other';
}

/** Returns the verse that must be reached for `chapterNumber` to count as read. */
export function getFinalVerseNumber({portion}, chapterNumber) {
  const isPartOfChapter =
    portion.lastVerse && chapterNumber === portion.lastChapter;
  return isPartOfChapter
    ? portion.lastVerse
    : getChapter(chapterNumber).verseCount;
}

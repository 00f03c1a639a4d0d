import {getChapter} from './chapters';
import {CHAPTER_COUNT, getPortionChapterNumbers} from './readingPlans';

const WORDS_PER_MINUTE = 100;

/** Returns the portion's chapter and verse counts and its time to say aloud. */
export function getPortionSize(portion) {
  const chapters = getPortionChapterNumbers(portion).map(getChapter);
  const sumField = fieldName =>
    chapters.reduce((sum, chapter) => sum + chapter[fieldName], 0);
  const verseCount = portion.firstVerse
    ? portion.lastVerse - portion.firstVerse + 1
    : sumField('verseCount');
  const wordCount =
    (sumField('wordCount') * verseCount) / sumField('verseCount');
  return {
    chapterCount: chapters.length,
    verseCount,
    minuteCount: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
}

/** Returns the position that follows `portion`, or null at the end of the book. */
export function getPositionAfterPortion({lastChapter, lastVerse}) {
  if (lastVerse < getChapter(lastChapter).verseCount) {
    return {chapterNumber: lastChapter, verseNumber: lastVerse + 1};
  }
  return lastChapter < CHAPTER_COUNT ? {chapterNumber: lastChapter + 1} : null;
}

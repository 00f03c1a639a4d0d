import {parseHebrewNumeral} from '../hebrew/gematria';
import {removeMarks, removeQuotes} from '../hebrew/normalization';
import {getChapter} from '../psalms/chapters';

const LABEL_WORDS = ['תהילים', 'תהלים', 'פרק', 'מזמור', 'פסוק'];

function parseNumber(token) {
  return /\d/.test(token) ? Number(token) : parseHebrewNumeral(token);
}

/**
 * Parses a query such as 23, כ״ג, פרק כג or 23:4 into `{chapterNumber,
 * verseNumber}`. Returns null if it names no chapter. `verseNumber` is omitted
 * unless the chapter has that verse.
 */
export function parseChapterReference(query) {
  const tokens = removeMarks(removeQuotes(query)).match(/\d+|[א-ת]+/g) ?? [];
  const [chapterNumber, verseNumber] = tokens
    .filter(token => !LABEL_WORDS.includes(token))
    .map(parseNumber);
  const chapter = getChapter(chapterNumber);
  if (!chapter) {
    return null;
  }
  const hasVerse = verseNumber >= 1 && verseNumber <= chapter.verseCount;
  return hasVerse ? {chapterNumber, verseNumber} : {chapterNumber};
}

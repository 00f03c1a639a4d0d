import {parseHebrewNumeral} from '../hebrew/gematria';
import {removeMarks, removeQuotes} from '../hebrew/normalization';
import {getChapter} from '../psalms/chapters';

const CHAPTER_LABELS = ['תהילים', 'תהלים', 'פרק', 'מזמור'];
const LABEL_WORDS = [...CHAPTER_LABELS, 'פסוק'];

function splitTokens(query) {
  return removeMarks(removeQuotes(query)).match(/\d+|[א-ת]+/g) ?? [];
}

function parseNumber(token) {
  return /\d/.test(token) ? Number(token) : parseHebrewNumeral(token);
}

function parseNumbers(tokens) {
  return tokens.filter(token => !LABEL_WORDS.includes(token)).map(parseNumber);
}

/**
 * Returns whether `query` starts with digits or a chapter label and holds only
 * labels and numbers: 23, פרק כג, תהילים 121. The chapter need not exist.
 */
export function isChapterReference(query) {
  const tokens = splitTokens(query);
  const numbers = parseNumbers(tokens);
  const hasOnlyNumbers = numbers.length > 0 && !numbers.includes(null);
  return (
    hasOnlyNumbers &&
    (CHAPTER_LABELS.includes(tokens[0]) || /\d/.test(tokens[0]))
  );
}

/**
 * Parses a query such as 23, כ״ג, פרק כג or 23:4 into `{chapterNumber,
 * verseNumber}`. Returns null if it names no chapter. `verseNumber` is omitted
 * unless the chapter has that verse.
 */
export function parseChapterReference(query) {
  const [chapterNumber, verseNumber] = parseNumbers(splitTokens(query));
  const chapter = getChapter(chapterNumber);
  if (!chapter) {
    return null;
  }
  const hasVerse = verseNumber >= 1 && verseNumber <= chapter.verseCount;
  return hasVerse ? {chapterNumber, verseNumber} : {chapterNumber};
}

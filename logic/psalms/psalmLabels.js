import {formatHebrewNumeral, formatPunctuatedNumeral} from '../hebrew/numerals';
import {translate} from '../localization/localization';

export function formatNumeralRange(first, last) {
  return first === last
    ? formatHebrewNumeral(first)
    : `${formatHebrewNumeral(first)}–${formatHebrewNumeral(last)}`;
}

/** Returns the title of a chapter: פרק כג. */
export function formatChapterTitle(chapterNumber) {
  return translate('psalms.chapter', {
    chapter: formatHebrewNumeral(chapterNumber),
  });
}

/** Returns the title of a portion: פרקים כג–כח, or פרק קיט, א–צו. */
export function formatPortionTitle(portion) {
  const {firstChapter, lastChapter, firstVerse, lastVerse} = portion;
  if (firstVerse) {
    return translate('psalms.chapterPart', {
      chapter: formatHebrewNumeral(firstChapter),
      verses: formatNumeralRange(firstVerse, lastVerse),
    });
  }
  return firstChapter === lastChapter
    ? formatChapterTitle(firstChapter)
    : translate('psalms.chapters', {
        chapters: formatNumeralRange(firstChapter, lastChapter),
      });
}

/** Returns the chapter's title, with the verse unless it is the first. */
export function formatPosition({chapterNumber, verseNumber = 1}) {
  return verseNumber === 1
    ? formatChapterTitle(chapterNumber)
    : translate('psalms.chapterAndVerse', {
        chapter: formatHebrewNumeral(chapterNumber),
        verse: formatHebrewNumeral(verseNumber),
      });
}

export function formatMonthDay(hebrewDay) {
  return translate('psalms.monthDay', {
    day: formatPunctuatedNumeral(hebrewDay),
  });
}

/** Returns the book, chapter and verse: תהילים קכא, ב. */
export function formatVerseSource({bookId, chapterNumber, verseNumber}) {
  const book = translate(`scripture.books.${bookId}`);
  return `${book} ${formatHebrewNumeral(chapterNumber)}, ${formatHebrewNumeral(verseNumber)}`;
}

import {formatHebrewNumeral} from '../hebrew/numerals';
import {translate} from '../localization/localization';

function formatNumeralRange(first, last) {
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

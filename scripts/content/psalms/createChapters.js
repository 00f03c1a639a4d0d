import {
  BOOK_PORTIONS,
  MONTHLY_PORTIONS,
  WEEKLY_PORTIONS,
} from '../../../logic/psalms/readingPlans';
import {resolveReference} from '../scripture/resolveReference';

const MAX_SHORT_VERSE_COUNT = 6;
const MAX_MEDIUM_VERSE_COUNT = 15;
// A first verse shorter than this is usually a heading that many psalms share.
const MIN_OPENING_WORD_COUNT = 5;

function countWords(text) {
  return text.split(/[ ־]/).length;
}

/** Returns the 1-based number of the first portion that holds the chapter. */
function findPortionNumber(portions, chapterNumber) {
  return (
    portions.findIndex(({lastChapter}) => chapterNumber <= lastChapter) + 1
  );
}

function getLengthBand(verseCount) {
  if (verseCount <= MAX_SHORT_VERSE_COUNT) {
    return 'short';
  }
  return verseCount <= MAX_MEDIUM_VERSE_COUNT ? 'medium' : 'long';
}

function getOpeningWords([firstText, secondText]) {
  return countWords(firstText) < MIN_OPENING_WORD_COUNT
    ? `${firstText} ${secondText}`
    : firstText;
}

function findTagIds(chapterNumbersByTag, chapterNumber) {
  return Object.keys(chapterNumbersByTag).filter(tagId =>
    chapterNumbersByTag[tagId].includes(chapterNumber),
  );
}

function createChapter(scripture, labels, number) {
  const texts = resolveReference(scripture, `Ps.${number}`).map(
    verse => verse.text,
  );
  const subtitle = labels.subtitles[number];
  if (!subtitle) {
    throw new Error(`Chapter ${number} has no subtitle`);
  }
  const topics = findTagIds(labels.topics, number);
  if (topics.length === 0) {
    throw new Error(`Chapter ${number} has no topic`);
  }
  return {
    number,
    book: findPortionNumber(BOOK_PORTIONS, number),
    weekday: findPortionNumber(WEEKLY_PORTIONS, number),
    monthDay: findPortionNumber(MONTHLY_PORTIONS, number),
    verseCount: texts.length,
    wordCount: countWords(texts.join(' ')),
    length: getLengthBand(texts.length),
    topics,
    groups: findTagIds(labels.groups, number),
    subtitle,
    commonNames: labels.commonNames[number] ?? [],
    firstLetter: texts[0][0],
    openingWords: getOpeningWords(texts),
  };
}

/** Returns each psalm's metadata. `labels` is the parsed chapters.yaml. */
export function createChapters(scripture, labels) {
  return scripture.Ps.map((_, index) =>
    createChapter(scripture, labels, index + 1),
  );
}

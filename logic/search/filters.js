import {ALPHABET} from '../hebrew/normalization';
import {CHAPTERS, GROUP_IDS, TOPIC_IDS} from '../psalms/chapters';

// These groups are categories of their own, so they combine with AND.
const SEPARATE_GROUP_IDS = ['praise', 'zemirot'];

const getGroups = chapter => chapter.groups;

/**
 * A filter is `{categoryId, value}`. Each category lists its `values`, and
 * `getValues(chapter, favoriteChapterNumbers)` returns those of one chapter.
 */
export const FILTER_CATEGORIES = {
  topic: {values: TOPIC_IDS, getValues: chapter => chapter.topics},
  book: {values: [1, 2, 3, 4, 5], getValues: chapter => [chapter.book]},
  weekday: {
    values: [1, 2, 3, 4, 5, 6, 7],
    getValues: chapter => [chapter.weekday],
  },
  length: {
    values: ['short', 'medium', 'long'],
    getValues: chapter => [chapter.length],
  },
  favorites: {
    values: [true],
    getValues: (chapter, favoriteChapterNumbers) => [
      favoriteChapterNumbers.includes(chapter.number),
    ],
  },
  group: {
    values: GROUP_IDS.filter(groupId => !SEPARATE_GROUP_IDS.includes(groupId)),
    getValues: getGroups,
  },
  praise: {values: ['praise'], getValues: getGroups},
  zemirot: {values: ['zemirot'], getValues: getGroups},
  letter: {values: ALPHABET, getValues: chapter => [chapter.firstLetter]},
};

export function isOpeningLetter(letter) {
  return CHAPTERS.some(chapter => chapter.firstLetter === letter);
}

function isSameFilter(first, second) {
  return first.categoryId === second.categoryId && first.value === second.value;
}

export function hasFilter(filters, filter) {
  return filters.some(other => isSameFilter(other, filter));
}

export function toggleFilter(filters, filter) {
  return hasFilter(filters, filter)
    ? filters.filter(other => !isSameFilter(other, filter))
    : [...filters, filter];
}

/**
 * Returns the numbers of the chapters that have, in every category of
 * `filters`, at least one of its values.
 */
export function filterChapters(filters, favoriteChapterNumbers) {
  function isCategoryPassed(chapter, categoryId) {
    return FILTER_CATEGORIES[categoryId]
      .getValues(chapter, favoriteChapterNumbers)
      .some(value => hasFilter(filters, {categoryId, value}));
  }

  return CHAPTERS.filter(chapter =>
    filters.every(({categoryId}) => isCategoryPassed(chapter, categoryId)),
  ).map(chapter => chapter.number);
}

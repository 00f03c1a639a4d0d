import {calculateGematria} from '../hebrew/gematria';
import {removeMarks} from '../hebrew/normalization';
import {CHAPTERS, getChapter} from '../psalms/chapters';
import {searchChapterNames} from './chapterNames';
import {parseChapterReference} from './chapterReference';
import {filterChapters} from './filters';
import {getLetterPair} from './letterPair';
import {findNameVerses} from './nameVerses';
import {isQueryTooLong, parseQuery} from './query';
import {searchVerses} from './searchVerses';

function findByNumber(query) {
  const reference = parseChapterReference(query);
  return reference ? [reference] : [];
}

function findByGematria(query) {
  const chapterNumber = calculateGematria(query);
  return getChapter(chapterNumber) ? [{chapterNumber}] : [];
}

const hasNoTerms = query => parseQuery(query).length === 0;

const MODES = {
  words: {isTooShort: hasNoTerms, findResults: searchVerses},
  number: {isTooShort: () => false, findResults: findByNumber},
  gematria: {
    isTooShort: query => calculateGematria(query) === 0,
    findResults: findByGematria,
  },
  nameVerse: {
    isTooShort: query => getLetterPair(query) === null,
    findResults: findNameVerses,
  },
  chapterName: {isTooShort: hasNoTerms, findResults: searchChapterNames},
};

export const SEARCH_MODES = Object.keys(MODES);

/**
 * Returns `{status, results}` before any filter. `status` is blank (`results`
 * then has every chapter), tooLong, tooShort or searched.
 */
export function runSearch(mode, query) {
  if (removeMarks(query).trim() === '') {
    const results = CHAPTERS.map(({number}) => ({chapterNumber: number}));
    return {status: 'blank', results};
  }
  if (isQueryTooLong(query)) {
    return {status: 'tooLong', results: []};
  }
  if (MODES[mode].isTooShort(query)) {
    return {status: 'tooShort', results: []};
  }
  return {status: 'searched', results: MODES[mode].findResults(query)};
}

/** Only a name verse can come from another book, and only it has `bookId`. */
export function isInPsalms({bookId = 'Ps'}) {
  return bookId === 'Ps';
}

/** Filters describe psalms, so a verse from another book passes none. */
export function filterResults(results, filters, favoriteChapterNumbers) {
  if (filters.length === 0) {
    return results;
  }
  const chapterNumbers = new Set(
    filterChapters(filters, favoriteChapterNumbers),
  );
  return results.filter(
    result => isInPsalms(result) && chapterNumbers.has(result.chapterNumber),
  );
}

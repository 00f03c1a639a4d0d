import {calculateGematria} from '../hebrew/gematria';
import {removeMarks} from '../hebrew/normalization';
import {CHAPTERS, getChapter} from '../psalms/chapters';
import {searchChapterNames} from './chapterNames';
import {isChapterReference, parseChapterReference} from './chapterReference';
import {filterChapters} from './filters';
import {hasPhraseMatch} from './findMatches';
import {getLetterPair} from './letterPair';
import {findNameVerses} from './nameVerses';
import {isQueryTooLong, parseQuery} from './query';
import {searchVerses} from './searchVerses';

const TEXT_MODES = ['words', 'chapterName'];
// Latin, Cyrillic and Arabic.
const NON_HEBREW_LETTER = /[a-z\u0400-\u0481\u0621-\u064A]/i;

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

/** Returns whether `mode` searches text and `query` is a chapter reference. */
export function isReferenceSearch(mode, query) {
  return TEXT_MODES.includes(mode) && isChapterReference(query);
}

/**
 * Returns the chapter that the reference `query` names, then its phrase matches
 * in `mode`, because מזמור לד is also the start of מזמור לדוד.
 */
function findByReference(mode, query) {
  const textResults = /\d/.test(query) ? [] : MODES[mode].findResults(query);
  if (!hasPhraseMatch(textResults)) {
    return findByNumber(query);
  }
  const reference = parseChapterReference(query);
  if (!reference) {
    return textResults;
  }
  // A list holds either verses or chapters, so verse 1 represents the chapter.
  const firstResult =
    mode === 'words' ? {verseNumber: 1, ...reference} : reference;
  const otherResults = textResults.filter(
    ({chapterNumber, verseNumber}) =>
      chapterNumber !== firstResult.chapterNumber ||
      verseNumber !== firstResult.verseNumber,
  );
  return [firstResult, ...otherResults];
}

/**
 * Returns `{status, results}` before any filter. `status` is blank (`results`
 * then has every chapter), tooLong, tooShort, notHebrew or searched.
 */
export function runSearch(mode, query) {
  if (removeMarks(query).trim() === '') {
    const results = CHAPTERS.map(({number}) => ({chapterNumber: number}));
    return {status: 'blank', results};
  }
  if (isQueryTooLong(query)) {
    return {status: 'tooLong', results: []};
  }
  if (isReferenceSearch(mode, query)) {
    return {status: 'searched', results: findByReference(mode, query)};
  }
  if (MODES[mode].isTooShort(query)) {
    const status = NON_HEBREW_LETTER.test(query) ? 'notHebrew' : 'tooShort';
    return {status, results: []};
  }
  return {status: 'searched', results: MODES[mode].findResults(query)};
}

/** Returns whether the chapterName mode matches `query` better than `wordResults` do. */
export function hasBetterNameResults(query, wordResults) {
  if (hasPhraseMatch(wordResults)) {
    return false;
  }
  const {results} = runSearch('chapterName', query);
  return wordResults.length === 0
    ? results.length > 0
    : hasPhraseMatch(results);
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

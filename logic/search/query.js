import {
  foldFinalLetters,
  normalizeQuotes,
  removeMarks,
  removeQuotes,
} from '../hebrew/normalization';
import {expandAbbreviations, findSubstitutedNames} from './divineNames';

export const MAX_QUERY_LENGTH = 100;
const MIN_LETTER_COUNT = 2;

// No word has one letter, so this hyphen is inside a word: י-ה, א-ל, ל-ה׳.
const HYPHEN_AFTER_FIRST_LETTER = /(?<![א-ת])([א-ת])[-־‐–](?=[א-ת])/g;
// Applied in order to space-delimited words whose final letters are folded.
const REWRITES = [
  [/ [הד](?= [א-ת])/g, ' יהוה'],
  [/ (ו?[בל]?)יי+(?= )/g, ' $1יהוה'],
  [/ הללו[יק] ?ה(?= )/g, ' הללו יה'],
  // Other editions omit the yod that this one prints.
  [/ירושלמ/g, 'ירושלימ'],
];

/** Marks do not count, so pasted pointed text has the same limit as plain. */
export function isQueryTooLong(query) {
  return (
    removeMarks(query).trim().replace(/\s+/g, ' ').length > MAX_QUERY_LENGTH
  );
}

function normalizeQuery(query) {
  const unpointedText = removeMarks(normalizeQuotes(query)).replace(
    HYPHEN_AFTER_FIRST_LETTER,
    '$1',
  );
  const expandedText = removeQuotes(expandAbbreviations(unpointedText));
  const delimitedWords = ` ${expandedText} `.replace(/[^א-ת]+/g, ' ');
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldFinalLetters(delimitedWords),
  ).trim();
}

/**
 * Returns a term for each Hebrew word of `query`, or none if it is too short
 * or too long. A term is an array of spellings, starting with the typed one.
 * Spellings hold only letters, so they are safe in a regular expression.
 */
export function parseQuery(query) {
  const text = isQueryTooLong(query) ? '' : normalizeQuery(query);
  if (text.length < MIN_LETTER_COUNT) {
    return [];
  }
  return text
    .split(' ')
    .map(word => [...new Set([word, ...findSubstitutedNames(word)])]);
}

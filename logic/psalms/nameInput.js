import {removeMarks, removeQuotes} from '../hebrew/normalization';

export const MAX_NAME_WORD_COUNT = 4;
export const MAX_WORD_LETTER_COUNT = 12;

const WORD_SEPARATORS = /[\s\-־‐–—_,،;:׃./\\|׀+&·•()]/g;
const NON_HEBREW_CHARACTERS = /[^א-ת ]/g;

export function splitName(name) {
  return name.split(' ').filter(word => word !== '');
}

function findValidationError(name) {
  const words = splitName(name);
  if (words.length > MAX_NAME_WORD_COUNT) {
    return 'tooManyWords';
  }
  const hasLongWord = words.some(word => word.length > MAX_WORD_LETTER_COUNT);
  return hasLongWord ? 'wordTooLong' : null;
}

function truncateName(name) {
  return splitName(name)
    .slice(0, MAX_NAME_WORD_COUNT)
    .map(word => word.slice(0, MAX_WORD_LETTER_COUNT))
    .join(' ');
}

/** Returns whether `name` is Hebrew words within the limits, singly spaced. */
export function isValidName(name) {
  return /^[א-ת]+( [א-ת]+)*$/.test(name) && findValidationError(name) === null;
}

/**
 * Returns the name field's next value as `{name, validationError,
 * hasRemovedCharacters}`. Past a limit, `validationError` is tooManyWords or
 * wordTooLong, and `name` gains only what fits after `previousName`, so an
 * edit never pushes out letters that were already accepted.
 */
export function applyNameInput(previousName, input) {
  const text = removeMarks(removeQuotes(input)).replace(WORD_SEPARATORS, ' ');
  const hebrewText = text.replace(NON_HEBREW_CHARACTERS, '');
  const hasRemovedCharacters = hebrewText !== text;
  const fullName = hebrewText.replace(/ +/g, ' ').trimStart();
  const validationError = findValidationError(fullName);
  if (validationError === null) {
    return {name: fullName, validationError, hasRemovedCharacters};
  }
  const truncatedName = truncateName(fullName);
  const name = truncatedName.startsWith(previousName)
    ? truncatedName
    : previousName;
  return {name, validationError, hasRemovedCharacters};
}

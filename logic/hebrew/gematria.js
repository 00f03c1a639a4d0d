import memoize from 'lodash.memoize';
import {ALPHABET, extractLetters} from './normalization';

const LETTER_VALUES = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 200, 300,
  400,
];
// Hundreds, then either 15 or 16 in their irregular forms, or tens and units.
const NUMERAL_PATTERN = /^ת*[קרש]?(?:ט[וז]|[י-צ]?[א-ט]?)$/;

/** Returns the sum of the letter values in `text`; other characters add 0. */
export const calculateGematria = memoize(text =>
  [...extractLetters(text)].reduce(
    (sum, letter) => sum + LETTER_VALUES[ALPHABET.indexOf(letter)],
    0,
  ),
);

/** Returns the value of a numeral such as כג or כ״ג, or null for other text. */
export function parseHebrewNumeral(text) {
  const letters = extractLetters(text);
  const isNumeral = letters !== '' && NUMERAL_PATTERN.test(letters);
  return isNumeral ? calculateGematria(letters) : null;
}

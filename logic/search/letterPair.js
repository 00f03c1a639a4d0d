import {extractLetters} from '../hebrew/normalization';

/**
 * Returns the first and last letters of `text`, with a final letter folded, or
 * null if it has fewer than two letters.
 */
export function getLetterPair(text) {
  const letters = extractLetters(text);
  return letters.length < 2 ? null : letters[0] + letters.slice(-1);
}

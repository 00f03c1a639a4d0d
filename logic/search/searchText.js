import {foldFinalLetters, removeMarks} from '../hebrew/normalization';
import {expandAbbreviations} from './divineNames';

/** A word with its vowel points. A maqaf ends a word. */
export const POINTED_WORD = /[א-ת\u05B0-\u05BC\u05C1\u05C2\u05C7]+/g;

const DAGESH_AND_SHIN_DOTS = /[\u05BC\u05C1\u05C2]/g;
const HIRIQ = '\u05B4';
const PATAH_OR_QAMATS = '[\u05B7\u05B8]';
// Hataf qamats, holam, qubuts and qamats qatan.
const O_OR_U_VOWEL = '[\u05B3\u05B9\u05BB\u05C7]';
// On a vav, a holam makes the vav itself the vowel.
const VOWEL_EXCEPT_HOLAM = '[\u05B0-\u05B8\u05BA]';

// Modern spelling adds a vav for an o or u vowel (קודש) and a yod for a hiriq
// (תפילה), and doubles either letter where it is a consonant (שלווה, שמיים).
const BEFORE_ADDED_VAV = new RegExp(
  `(?<!ו)${O_OR_U_VOWEL}|ו${VOWEL_EXCEPT_HOLAM}`,
  'g',
);
const BEFORE_ADDED_YOD = new RegExp(
  `${HIRIQ}(?!י)|י(?=${VOWEL_EXCEPT_HOLAM})|${PATAH_OR_QAMATS}י`,
  'g',
);

function markAddedLetters(pointedWord) {
  const markedWord = pointedWord
    .replace(DAGESH_AND_SHIN_DOTS, '')
    .replace(BEFORE_ADDED_YOD, '$&i')
    .replace(BEFORE_ADDED_VAV, '$&o');
  return removeMarks(markedWord).replace(/ii/g, 'i');
}

/**
 * Returns the form of `text` that search patterns run on: its unpointed words
 * with final letters folded and a space on both sides of each. The markers `o`
 * and `i` stand where modern spelling may add a vav or a yod, so קֹדֶשׁ matches
 * the query קודש, and יָם does not match יום.
 */
export function createSearchText(text) {
  const words = expandAbbreviations(text).match(POINTED_WORD) ?? [];
  return foldFinalLetters(` ${words.map(markAddedLetters).join(' ')} `);
}

/** Returns the letters that every spelling of `searchText` has in common. */
export function createSkeleton(searchText) {
  return searchText.replace(/[ויoi ]/g, '');
}

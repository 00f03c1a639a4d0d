// Combining marks (vowel points and accents, but not the maqaf, paseq and sof
// pasuq among them), then soft hyphen, joiners and direction marks.
const MARKS =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\uFB1E\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const BASE_LETTERS = {ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ'};
// NFKD does not decompose these.
const YIDDISH_LIGATURES = {װ: 'וו', ױ: 'וי', ײ: 'יי'};

export const ALPHABET = [...'אבגדהוזחטיכלמנסעפצקרשת'];

/** Returns `text` without vowel points, accents and invisible characters. */
export function removeMarks(text) {
  return text
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[װױײ]/g, ligature => YIDDISH_LIGATURES[ligature]);
}

/** Replaces the quotes that keyboards offer with geresh and gershayim. */
export function normalizeQuotes(text) {
  return text.replace(/['`´‘’′]/g, '׳').replace(/["“”„″]/g, '״');
}

export function removeQuotes(text) {
  return normalizeQuotes(text).replace(/[׳״]/g, '');
}

export function foldFinalLetters(text) {
  return text.replace(/[ךםןףץ]/g, letter => BASE_LETTERS[letter]);
}

/** Returns only the Hebrew letters of `text`, with final letters folded. */
export function extractLetters(text) {
  return foldFinalLetters(removeMarks(text).replace(/[^א-ת]/g, ''));
}

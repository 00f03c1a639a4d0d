const DIVINE_NAME = 'יהוה';
// ה׳ or ד׳ as a whole word, with or without prefix letters. The quotes around
// a word such as ׳מה׳ do not make it an abbreviation.
const ABBREVIATION = /(?<![א-ת׳])(ו?ש?[בכלמ]?)[הד]׳(?![א-ת])/g;

// Each pattern matches a whole word whose final letters are folded. Its
// replacements are the words that the text may have instead.
const SUBSTITUTES = [
  {
    pattern: /^(ו?ש?[בכלמ]?)(?:יהוה|השמ|אדו?ני+|אדושמ|יקוק)$/,
    replacements: [`$1${DIVINE_NAME}`, '$1אדני'],
  },
  {pattern: /^(.*אלו?)ק(.*)$/, replacements: ['$1ה$2']},
  {pattern: /^(ו?[בכלמה]?)ק(לי?)$/, replacements: ['$1א$2']},
  {pattern: /^קה$/, replacements: ['יה']},
  {pattern: /^צבקות$/, replacements: ['צבאות']},
  {pattern: /^שקי$/, replacements: ['שדי']},
];

/** Writes out each abbreviated divine name in `text`: לה׳ gives ליהוה. */
export function expandAbbreviations(text) {
  return text.replace(ABBREVIATION, `$1${DIVINE_NAME}`);
}

/** Returns the divine names that `word` can stand for, if any. */
export function findSubstitutedNames(word) {
  const substitute = SUBSTITUTES.find(({pattern}) => pattern.test(word));
  if (!substitute) {
    return [];
  }
  const {pattern, replacements} = substitute;
  return replacements.map(replacement => word.replace(pattern, replacement));
}

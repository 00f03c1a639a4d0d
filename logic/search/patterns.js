// These functions return sources of regular expressions for a search text
// (see createSearchText), in which a space is a word boundary.

const MARKERS = '[oi]*';
// A word boundary and any prefix letters, with their markers.
const WORD_START = ' [ובכלמשהoi]{0,4}';
const IGNORED_CHARACTERS = '[ויoi ]*';
const LETTER_OR_MARKER = {ו: '[וo]', י: '[יi]'};

function createExactSource(word) {
  return word.split('').join(MARKERS);
}

/** A vav or yod after the first letter may be one that modern spelling adds. */
function createLetterSources(word) {
  return word
    .split('')
    .map((letter, index) =>
      index === 0 ? letter : (LETTER_OR_MARKER[letter] ?? letter),
    );
}

function createModernSource(word) {
  return createLetterSources(word).join(MARKERS);
}

/** Ignores every vav, yod and word break between the first and last letters. */
function createLooseSource(word) {
  const requiredLetters = word.replace(/(?!^)[וי](?!$)/g, '');
  return createLetterSources(requiredLetters).join(IGNORED_CHARACTERS);
}

function createTermSources(terms, createWordSource) {
  return terms.map(spellings => {
    const source = spellings.map(createWordSource).join('|');
    // A group makes matching slower on Hermes, so only alternatives get one.
    return (spellings.length > 1 ? `(?:${source})` : source) + MARKERS;
  });
}

export function createExactPhrase(terms) {
  const typedTerms = terms.map(spellings => spellings.slice(0, 1));
  return ` ${createTermSources(typedTerms, createExactSource).join(' ')} `;
}

/** The phrase may start and end inside a word. */
export function createModernFragment(terms) {
  return createTermSources(terms, createModernSource).join(' ');
}

export function createModernPhrase(terms) {
  return ` ${createModernFragment(terms)} `;
}

export function createPrefixedPhrase(terms) {
  return `${WORD_START}${createModernFragment(terms)} `;
}

/** Two terms may also be one word of the text: צל מוות matches צלמות. */
export function createUnfinishedLoosePhrase(terms) {
  return WORD_START + createTermSources(terms, createLooseSource).join(' ?');
}

export function createLoosePhrase(terms) {
  return `${createUnfinishedLoosePhrase(terms)} `;
}

// Accents, meteg, paseq, extraordinary dots, inverted nun and joiners.
const UNPRINTED_MARKS = /[\u0591-\u05AF\u05BD\u05C0\u05C4-\u05C6\u034F\u200D]/g;
// In "Jerusalem" the lamed carries two vowels, separated by a joiner. The
// second belongs to an unwritten yod.
const UNWRITTEN_YOD =
  /(?<=ל[\u05B7\u05B8\u05C7][\u0591-\u05AF\u05BD]*)\u200D(?=[\u05B0\u05B4])/g;

function collapseSpaces(line) {
  return line
    .replace(/\s+/g, ' ')
    .replace(/ ?־ ?/g, '־')
    .replace(' ׃', '׃')
    .trim();
}

/** Returns `text` as a prayer book prints it, in NFC. Line breaks are kept. */
export function cleanVerseText(text) {
  return text
    .replace(UNWRITTEN_YOD, 'י')
    .replace(UNPRINTED_MARKS, '')
    .normalize('NFC')
    .split('\n')
    .map(collapseSpaces)
    .filter(line => line !== '')
    .join('\n');
}

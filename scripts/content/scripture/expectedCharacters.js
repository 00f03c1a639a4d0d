// Anything but letters, vowels, dagesh, maqaf, shin and sin dots, sof pasuq,
// space and line break.
const UNEXPECTED_CHARACTER = /[^א-ת\u05B0-\u05BC\u05BE\u05C1-\u05C3\u05C7 \n]/u;

/** Throws if the verse's `text` has a character that the app must not print. */
export function assertExpectedCharacters({
  bookId,
  chapterNumber,
  verseNumber,
  text,
}) {
  const match = UNEXPECTED_CHARACTER.exec(text);
  if (match) {
    const codePoint = match[0].codePointAt(0).toString(16).toUpperCase();
    throw new Error(
      `${bookId}.${chapterNumber}.${verseNumber} has the unexpected character U+${codePoint.padStart(4, '0')}`,
    );
  }
}

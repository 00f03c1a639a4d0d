import {assertExpectedCharacters} from './expectedCharacters';

const REFERENCE_PATTERN = /^(\w+)\.(\d+)(?:\.(\d+)(?:-(\d+))?)?$/;

/**
 * Returns the verses that `reference` names (`Ps.137`, `Ps.90.17` or
 * `Exod.16.4-36`) as `{bookId, chapterNumber, verseNumber, text}`, with each
 * text on one line.
 */
export function resolveReference(scripture, reference) {
  const match = REFERENCE_PATTERN.exec(reference);
  if (!match) {
    throw new Error(`Malformed scripture reference "${reference}"`);
  }
  const [, bookId, chapter, first, last] = match;
  const chapterNumber = Number(chapter);
  const texts = scripture[bookId]?.[chapterNumber - 1];
  if (!texts) {
    throw new Error(`Unknown book or chapter in reference "${reference}"`);
  }

  const firstVerse = Number(first ?? 1);
  const lastVerse = Number(last ?? first ?? texts.length);
  if (firstVerse < 1 || lastVerse < firstVerse || lastVerse > texts.length) {
    throw new Error(
      `Reference "${reference}" is not a range within verses 1-${texts.length}`,
    );
  }

  const verses = texts.slice(firstVerse - 1, lastVerse).map((text, index) => ({
    bookId,
    chapterNumber,
    verseNumber: firstVerse + index,
    text: text.replaceAll('\n', ' '),
  }));
  verses.forEach(assertExpectedCharacters);
  return verses;
}

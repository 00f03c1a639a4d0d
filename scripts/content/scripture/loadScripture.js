import fs from 'node:fs';
import {readContentFile} from '../readContentFile';
import {applyErrata} from './applyErrata';
import {cleanVerseText} from './cleanVerseText';
import {parseOsis} from './parseOsis';

const EXPECTED_COUNTS = [
  {bookId: 'Ps', chapterCount: 150, verseCount: 2527},
  {bookId: 'Song', chapterCount: 8, verseCount: 117},
];

function groupByBook(verses) {
  const scripture = {};
  for (const {osisId, text} of verses) {
    const [bookId, chapterNumber, verseNumber] = osisId.split('.');
    scripture[bookId] ??= [];
    scripture[bookId][chapterNumber - 1] ??= [];
    scripture[bookId][chapterNumber - 1][verseNumber - 1] = text;
  }
  return scripture;
}

/** Throws if a book that ships whole has a wrong chapter or verse count. */
export function assertExpectedCounts(scripture) {
  for (const {bookId, chapterCount, verseCount} of EXPECTED_COUNTS) {
    const chapters = scripture[bookId] ?? [];
    const verses = chapters.flat();
    if (chapters.length !== chapterCount || verses.length !== verseCount) {
      throw new Error(
        `${bookId} has ${chapters.length} chapters and ${verses.length} verses, expected ${chapterCount} and ${verseCount}`,
      );
    }
  }
}

/**
 * Returns the Tanakh as `{[bookId]: chapters}`. `scripture.Ps[22][0]` is the
 * text of Psalm 23:1, with poetic lines separated by `\n`.
 */
export function loadScripture() {
  const xml = fs.readFileSync(require.resolve('morphhb/MAPM/MAPM.xml'), 'utf8');
  const verses = parseOsis(xml).map(({osisId, text}) => ({
    osisId,
    text: cleanVerseText(text),
  }));
  const errata = readContentFile('scriptureErrata.yaml');
  const scripture = groupByBook(applyErrata(verses, errata));
  assertExpectedCounts(scripture);
  return scripture;
}

import {ALPHABET, extractLetters} from '../../../logic/hebrew/normalization';
import {findNameVerses} from '../../../logic/search/nameVerses';

const LETTER_PAIRS = ALPHABET.flatMap(first =>
  ALPHABET.map(last => first + last),
);

test('every verse starts and ends with the letters of its name', () => {
  const wrongVerses = LETTER_PAIRS.flatMap(pair =>
    findNameVerses(pair).filter(({text}) => {
      const letters = extractLetters(text);
      return !letters.startsWith(pair[0]) || !letters.endsWith(pair[1]);
    }),
  );

  expect(wrongVerses).toEqual([]);
});

test('every verse of Psalms belongs to a name', () => {
  const verses = LETTER_PAIRS.flatMap(findNameVerses);

  expect(verses.filter(verse => verse.bookId === 'Ps')).toHaveLength(2527);
});

test('a name with verses in Psalms gets none from other books', () => {
  const bookIds = findNameVerses('אברהם').map(verse => verse.bookId);

  expect(new Set(bookIds)).toEqual(new Set(['Ps']));
});

test.each([
  ['רחל', {bookId: 'Deut', chapterNumber: 32, verseNumber: 39}],
  ['דניאל', {bookId: 'Gen', chapterNumber: 49, verseNumber: 16}],
])('%s gets a verse from another book', (name, expectedVerse) => {
  expect(findNameVerses(name)[0]).toMatchObject(expectedVerse);
});

test('points, quotes and direction marks change no result', () => {
  expect(findNameVerses('\u200F"שָׂרָה" ')).toEqual(findNameVerses('שרה'));
});

test.each(['', 'ד', 'David', 'סימא'])('finds nothing for "%s"', name => {
  expect(findNameVerses(name)).toEqual([]);
});

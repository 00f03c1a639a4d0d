import {CHAPTERS} from '../../../logic/psalms/chapters';
import {getVerses} from '../../../logic/psalms/verses';

const ALL_VERSES = CHAPTERS.flatMap(chapter => getVerses(chapter.number));

function splitWords({text}) {
  return text.replace('׃', '').split(/[ ־]/);
}

function getWords(chapterNumber, verseNumber) {
  return splitWords(getVerses(chapterNumber)[verseNumber - 1]);
}

test('holds 2,527 verses', () => {
  expect(ALL_VERSES).toHaveLength(2527);
});

test('returns a verse with its number, pointed text and poetic lines', () => {
  expect(getVerses(136)[0]).toEqual({
    verseNumber: 1,
    text: 'הוֹדוּ לַיהֹוָה כִּי־טוֹב כִּי לְעוֹלָם חַסְדּוֹ׃',
    lines: ['הוֹדוּ לַיהֹוָה כִּי־טוֹב', 'כִּי לְעוֹלָם חַסְדּוֹ׃'],
  });
});

test('returns the same array on every call', () => {
  expect(getVerses(23)).toBe(getVerses(23));
});

test('ends every verse with its only sof pasuq', () => {
  const malformedVerses = ALL_VERSES.filter(
    ({text}) => text.indexOf('׃') !== text.length - 1,
  );

  expect(malformedVerses).toEqual([]);
});

test('has no unpointed word, so no ketiv or stray space', () => {
  const unpointedWords = ALL_VERSES.flatMap(splitWords).filter(
    word => !/[\u05B0-\u05BC\u05C7]/.test(word),
  );

  expect(unpointedWords).toEqual([]);
});

test('writes the divine name with its holam everywhere', () => {
  expect(ALL_VERSES.flatMap(splitWords)).not.toContain('יְהוָה');
});

test.each([
  [18, 51, 'מַגְדִּיל'],
  [79, 10, 'בַּגּוֹיִם'],
  [105, 20, 'וַיַּתִּירֵהוּ'],
  [150, 1, 'בְּקׇדְשׁוֹ'],
])('corrects %i:%i to read %s', (chapterNumber, verseNumber, word) => {
  expect(getWords(chapterNumber, verseNumber)).toContain(word);
});

test('keeps the word with a suspended letter in 80:14 whole', () => {
  expect(getWords(80, 14)).toContain('מִיָּעַר');
});

test('spells Jerusalem with a yod', () => {
  expect(getWords(122, 3)).toContain('יְרוּשָׁלַיִם');
});

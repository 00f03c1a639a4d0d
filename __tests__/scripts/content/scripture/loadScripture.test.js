import scriptureTranslations from '../../../../logic/localization/translations/scripture.json';
import {
  assertExpectedCounts,
  loadScripture,
} from '../../../../scripts/content/scripture/loadScripture';

const scripture = loadScripture();

test('loads the 39 books', () => {
  expect(Object.keys(scripture)).toHaveLength(39);
});

test('has a Hebrew name for every book', () => {
  expect(Object.keys(scriptureTranslations.books)).toEqual(
    Object.keys(scripture),
  );
});

test('reads the Shema without its large letters and paseq', () => {
  expect(scripture.Deut[5][3]).toBe('שְׁמַע יִשְׂרָאֵל יְהֹוָה אֱלֹהֵינוּ יְהֹוָה אֶחָד׃');
});

test('fails when Psalms lacks a chapter', () => {
  const incompleteScripture = {...scripture, Ps: scripture.Ps.slice(1)};

  expect(() => assertExpectedCounts(incompleteScripture)).toThrow(
    'Ps has 149 chapters',
  );
});

test('fails when Song of Songs lacks a verse', () => {
  const [firstChapter, ...otherChapters] = scripture.Song;
  const incompleteScripture = {
    ...scripture,
    Song: [firstChapter.slice(1), ...otherChapters],
  };

  expect(() => assertExpectedCounts(incompleteScripture)).toThrow(
    'Song has 8 chapters and 116 verses, expected 8 and 117',
  );
});

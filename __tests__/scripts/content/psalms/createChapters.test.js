import {createChapters} from '../../../../scripts/content/psalms/createChapters';

const LABELS = {
  topics: {faith: [1], healing: [2]},
  groups: {praise: [1], zemirot: [2]},
  subtitles: {1: 'כותרת'},
  commonNames: {},
};

function createChapter({texts = ['א׃', 'ב׃'], labels} = {}) {
  return createChapters({Ps: [texts]}, {...LABELS, ...labels})[0];
}

test.each([
  [6, 'short'],
  [7, 'medium'],
  [15, 'medium'],
  [16, 'long'],
])('classifies a chapter of %i verses as %s', (verseCount, length) => {
  const texts = Array(verseCount).fill('א׃');

  expect(createChapter({texts}).length).toBe(length);
});

test('counts the words that a maqaf joins separately', () => {
  expect(createChapter({texts: ['א ב־ג׃', 'ד\nה׃']}).wordCount).toBe(5);
});

test('opens with the first verse when it has five words', () => {
  const texts = ['א ב ג ד ה׃', 'ו׃'];

  expect(createChapter({texts}).openingWords).toBe('א ב ג ד ה׃');
});

test('opens with two verses when the first has four words', () => {
  const texts = ['א ב ג ד׃', 'ה׃', 'ו׃'];

  expect(createChapter({texts}).openingWords).toBe('א ב ג ד׃ ה׃');
});

test('assigns the topics and groups that list the chapter', () => {
  expect(createChapter()).toMatchObject({
    topics: ['faith'],
    groups: ['praise'],
  });
});

test('fails on a chapter without a subtitle', () => {
  expect(() => createChapter({labels: {subtitles: {}}})).toThrow(
    'Chapter 1 has no subtitle',
  );
});

test('fails on a chapter without a topic', () => {
  expect(() => createChapter({labels: {topics: {}}})).toThrow(
    'Chapter 1 has no topic',
  );
});

test('fails on an unexpected character in any verse', () => {
  expect(() => createChapter({texts: ['א׃', 'ב׃', '[ג]׃']})).toThrow(
    'Ps.1.3 has the unexpected character',
  );
});

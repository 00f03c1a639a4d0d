import psalmsTranslations from '../../../logic/localization/translations/psalms.json';
import {
  CHAPTERS,
  getChapter,
  GROUP_IDS,
  TOPIC_IDS,
} from '../../../logic/psalms/chapters';
import {getGroupChapterNumbers} from '../../../test/getGroupChapterNumbers';

test('lists chapters 1 to 150 in order', () => {
  expect(CHAPTERS.map(chapter => chapter.number)).toEqual(
    Array.from({length: 150}, (_, index) => index + 1),
  );
});

test('describes a chapter', () => {
  expect(getChapter(100)).toMatchObject({
    number: 100,
    verseCount: 5,
    length: 'short',
    topics: ['thanksgiving'],
    groups: ['prayers', 'zemirot'],
    commonNames: ['מזמור לתודה'],
    firstLetter: 'מ',
  });
});

test.each([
  [1, 1, 1, 1],
  [29, 1, 1, 5],
  [30, 1, 2, 5],
  [42, 2, 2, 7],
  [119, 5, 6, 25],
  [120, 5, 7, 27],
  [150, 5, 7, 30],
])(
  'assigns chapter %i to book %i, weekday %i and month day %i',
  (chapterNumber, book, weekday, monthDay) => {
    expect(getChapter(chapterNumber)).toMatchObject({book, weekday, monthDay});
  },
);

test('gives every chapter a different subtitle', () => {
  expect(new Set(CHAPTERS.map(chapter => chapter.subtitle)).size).toBe(150);
});

test('has a label for every topic', () => {
  expect(TOPIC_IDS).toEqual(Object.keys(psalmsTranslations.topics));
});

test('has a label for every group', () => {
  expect(GROUP_IDS).toEqual(Object.keys(psalmsTranslations.groups));
});

test('tags as praise exactly the psalms that open with Halleluyah', () => {
  const chapterNumbers = CHAPTERS.filter(chapter =>
    /^הַלְלוּ[ ־]יָהּ/.test(chapter.openingWords),
  ).map(chapter => chapter.number);

  expect(getGroupChapterNumbers('praise')).toEqual(chapterNumbers);
});

test('tags every psalm of the zemirot as said in prayers', () => {
  expect(getGroupChapterNumbers('prayers')).toEqual(
    expect.arrayContaining(getGroupChapterNumbers('zemirot')),
  );
});

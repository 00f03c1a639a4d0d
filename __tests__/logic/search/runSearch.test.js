import {formatHebrewNumeral} from '../../../logic/hebrew/numerals';
import {translate} from '../../../logic/localization/localization';
import {CHAPTERS, GROUP_IDS} from '../../../logic/psalms/chapters';
import {
  filterResults,
  hasBetterNameResults,
  runSearch,
} from '../../../logic/search/runSearch';
import {getGroupChapterNumbers} from '../../../test/getGroupChapterNumbers';

function findChapterNumbers(mode, query) {
  return runSearch(mode, query).results.map(result => result.chapterNumber);
}

test.each([
  ['words', ' \u200F', 'blank'],
  ['words', 'א', 'tooShort'],
  ['words', 'David', 'notHebrew'],
  ['words', 'Давид', 'notHebrew'],
  ['gematria', 'David', 'notHebrew'],
  ['nameVerse', 'David', 'notHebrew'],
  ['chapterName', 'David', 'notHebrew'],
  ['words', 'ה׳', 'searched'],
  ['words', 'א'.repeat(101), 'tooLong'],
  ['words', 'בָּ'.repeat(100), 'searched'],
  ['number', 'א', 'searched'],
  ['gematria', 'א', 'searched'],
  ['gematria', '23', 'tooShort'],
  ['nameVerse', 'ד', 'tooShort'],
  ['chapterName', 'מ', 'tooShort'],
])('status of case %#, in the %s mode', (mode, query, expectedStatus) => {
  expect(runSearch(mode, query).status).toBe(expectedStatus);
});

describe('number mode', () => {
  test.each(['23', ' 023 ', '\u200E23.', 'כג', 'כ״ג', 'כ"ג', 'תהילים פרק כג'])(
    'reads "%s" as chapter 23',
    query => {
      expect(runSearch('number', query).results).toEqual([{chapterNumber: 23}]);
    },
  );

  test.each(['23:4', 'כג, ד', 'פרק כג פסוק ד׳'])(
    'reads a verse in "%s"',
    query => {
      expect(runSearch('number', query).results).toEqual([
        {chapterNumber: 23, verseNumber: 4},
      ]);
    },
  );

  test('offers the chapter for a verse that it lacks', () => {
    expect(runSearch('number', '23:7').results).toEqual([{chapterNumber: 23}]);
  });

  test.each(['0', '151', 'קנא', 'אב', 'פרק', 'x'])(
    'finds nothing for "%s"',
    query => {
      expect(findChapterNumbers('number', query)).toEqual([]);
    },
  );
});

describe.each(['words', 'chapterName'])('a reference in the %s mode', mode => {
  test.each([
    ['פרק כג', {chapterNumber: 23}],
    [' תְּהִלִּים, פרק כ"ג ', {chapterNumber: 23}],
    ['תהילים 121', {chapterNumber: 121}],
    ['מזמור 23', {chapterNumber: 23}],
    ['23', {chapterNumber: 23}],
    ['תהילים כג, ד', {chapterNumber: 23, verseNumber: 4}],
  ])('"%s" finds only %j', (query, expectedResult) => {
    expect(runSearch(mode, query).results).toEqual([expectedResult]);
  });

  test.each(['פרק', 'מזמור'])('with %s puts each chapter first', label => {
    const missedChapters = CHAPTERS.filter(({number}) => {
      const query = `${label} ${formatHebrewNumeral(number)}`;
      return findChapterNumbers(mode, query)[0] !== number;
    });

    expect(missedChapters).toEqual([]);
  });

  test('keeps the matches of an unfinished phrase', () => {
    expect(findChapterNumbers(mode, 'מזמור לד')).toContain(23);
  });

  test.each(['פרק 151', 'פרק קנא'])('"%s" finds nothing', query => {
    expect(findChapterNumbers(mode, query)).toEqual([]);
  });
});

test.each([
  ['לא לנו', 115],
  ['4 גם כי אלך', 23],
])('the words mode reads "%s" as text', (query, chapterNumber) => {
  expect(findChapterNumbers('words', query)[0]).toBe(chapterNumber);
});

test.each([
  ['התיקון הכללי', true],
  ['תיקון חצות', true],
  ['מזמור לתודה', false],
  ['טלפון', false],
])('hasBetterNameResults for "%s" is %s', (query, expected) => {
  const {results} = runSearch('words', query);

  expect(hasBetterNameResults(query, results)).toBe(expected);
});

describe('gematria mode', () => {
  test.each([
    ['א', [1]],
    ['חיים', [68]],
    ['קן', [150]],
    ['קנא', []],
  ])('%s gives %j', (query, expectedNumbers) => {
    expect(findChapterNumbers('gematria', query)).toEqual(expectedNumbers);
  });
});

describe('chapter name mode', () => {
  test.each([
    ['a common name', 'שיר של פגעים', 91],
    ['a common name in other spelling', 'יֹשֵׁב בְּסֵתֶר', 91],
    ['an unfinished name', 'מזמור לתו', 100],
    ['a name with another form of the divine name', 'השם רועי', 23],
    ['a whole name before a longer one', 'אשרי', 145],
    ['a title', 'פרק קכ״א', 121],
    ['opening words', 'בברחו מפני אבשלום', 3],
    ['a subtitle', 'חתונת המלך', 45],
  ])('puts first the chapter with %s', (_, query, chapterNumber) => {
    expect(findChapterNumbers('chapterName', query)[0]).toBe(chapterNumber);
  });

  test.each([
    ...GROUP_IDS.map(id => [translate(`psalms.groups.${id}`), id]),
    ['תיקון הכללי', 'generalTikkun'],
    ['תיקון כללי', 'generalTikkun'],
    ['תִּקּוּן־הַכְּלָלִי', 'generalTikkun'],
    ['תיקון הכ', 'generalTikkun'],
    ['התיקון חצות', 'midnightTikkun'],
    ['תיקון החצות', 'midnightTikkun'],
  ])('"%s" lists the group %s', (query, groupId) => {
    expect(findChapterNumbers('chapterName', query)).toEqual(
      getGroupChapterNumbers(groupId),
    );
  });

  test('lists a chapter once when its name and its opening both match', () => {
    expect(findChapterNumbers('chapterName', 'מזמור לתודה')).toEqual([100]);
  });
});

test('filterResults drops a verse from another book', () => {
  const results = [{bookId: 'Deut', chapterNumber: 32}, {chapterNumber: 32}];

  expect(filterResults(results, [{categoryId: 'book', value: 1}], [])).toEqual([
    {chapterNumber: 32},
  ]);
});

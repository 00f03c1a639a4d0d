import {removeMarks} from '../../../logic/hebrew/normalization';
import {getVerses} from '../../../logic/psalms/verses';
import {
  findMatchRanges,
  findOuterLetterRanges,
  splitByRanges,
} from '../../../logic/search/highlights';
import {searchVerses} from '../../../logic/search/searchVerses';

const sliceRanges = (text, ranges) =>
  ranges.map(({start, end}) => text.slice(start, end));

function getFirstResultHighlights(query) {
  const [{chapterNumber, verseNumber, patternSources}] = searchVerses(query);
  const {text} = getVerses(chapterNumber)[verseNumber - 1];
  return sliceRanges(text, findMatchRanges(text, patternSources));
}

describe('findMatchRanges', () => {
  test.each([
    ['a phrase as one range', "ה' רועי", ['יהוה רעי']],
    ['a phrase across a maqaf', 'אם אשכחך', ['אם־אשכחך']],
    ['one side of a maqaf', 'אשכחך', ['אשכחך']],
    ['the whole of an unfinished word', 'הזורעים בדמ', ['הזרעים בדמעה']],
    ['a word that repeats at once', 'ערו', ['ערו ערו']],
    ['each word of a match in any order', 'ישגה כתמר', ['כתמר', 'ישגה']],
  ])('covers %s', (_, query, expectedTexts) => {
    expect(getFirstResultHighlights(query).map(removeMarks)).toEqual(
      expectedTexts,
    );
  });

  test('includes the points of the last letter', () => {
    expect(getFirstResultHighlights('אשכחך')[0]).toMatch(/ך\u05B0$/);
  });
});

test('findOuterLetterRanges covers two letters with their points', () => {
  const text = 'לֵב עַמְּךָ׃';

  expect(sliceRanges(text, findOuterLetterRanges(text))).toEqual(['לֵ', 'ךָ']);
});

test('splitByRanges returns the whole text without empty segments', () => {
  expect(splitByRanges('אב גד', [{start: 0, end: 2}])).toEqual([
    {text: 'אב', isHighlighted: true},
    {text: ' גד', isHighlighted: false},
  ]);
});

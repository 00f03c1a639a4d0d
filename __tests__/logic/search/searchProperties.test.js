import fc from 'fast-check';
import {removeMarks} from '../../../logic/hebrew/normalization';
import {CHAPTERS} from '../../../logic/psalms/chapters';
import {getVerses} from '../../../logic/psalms/verses';
import {findMatchRanges} from '../../../logic/search/highlights';
import {createModernFragment} from '../../../logic/search/patterns';
import {parseQuery} from '../../../logic/search/query';
import {SEARCH_MODES, runSearch} from '../../../logic/search/runSearch';
import {
  createSearchIndex,
  findCandidates,
} from '../../../logic/search/searchIndex';
import {searchVerses} from '../../../logic/search/searchVerses';

const VERSES = CHAPTERS.flatMap(({number}) =>
  getVerses(number).map(verse => ({...verse, chapterNumber: number})),
);

/** One to six consecutive pointed words of a verse. */
const quotationArbitrary = fc
  .tuple(fc.nat(VERSES.length - 1), fc.nat(), fc.integer({min: 1, max: 6}))
  .map(([verseIndex, offset, wordCount]) => {
    const verse = VERSES[verseIndex];
    const words = verse.text.split(' ');
    const start = offset % words.length;
    return {verse, query: words.slice(start, start + wordCount).join(' ')};
  });
const fragmentArbitrary = fc.string({
  unit: fc.constantFrom(...'אבהוילמשת ', ' השם ', " ה' "),
  maxLength: 4,
});
const noiseArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'אהויםשׁ ־\'"\\()[]{}*+?|^$.-0oi🙏'),
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  ),
  maxLength: 110,
  size: 'max',
});

const getReference = verse => `${verse.chapterNumber}:${verse.verseNumber}`;
const findReferences = query => searchVerses(query).map(getReference);

function assertProperty(arbitrary, checkValue) {
  fc.assert(fc.property(fc.noBias(arbitrary), checkValue), {seed: 119});
}

test('a quotation finds its verse', () => {
  assertProperty(quotationArbitrary, ({verse, query}) => {
    expect(findReferences(query)).toContain(getReference(verse));
  });
});

test('points, hyphens, spaces and direction marks change no result', () => {
  assertProperty(quotationArbitrary, ({query}) => {
    const cleanQuery = removeMarks(query).replace(/[־׃]/g, ' ');
    const pastedQuery = `\u200F ${query.replace(/ /g, '\u00A0 ').replace(/־/g, '-')}\n`;

    expect(findReferences(pastedQuery)).toEqual(findReferences(cleanQuery));
  });
});

test('no verse is listed twice', () => {
  assertProperty(fragmentArbitrary, query => {
    const references = findReferences(query);

    expect(new Set(references).size).toBe(references.length);
  });
});

test('the lowest-ranked results have a highlight', () => {
  assertProperty(fragmentArbitrary, query => {
    const unhighlighted = searchVerses(query)
      .slice(-5)
      .filter(({chapterNumber, verseNumber, patternSources}) => {
        const {text} = getVerses(chapterNumber)[verseNumber - 1];
        return findMatchRanges(text, patternSources).length === 0;
      });

    expect(unhighlighted).toEqual([]);
  });
});

test('narrowing keeps every verse that a full scan matches, in order', () => {
  const index = createSearchIndex(VERSES.map(verse => verse.text));
  const termsArbitrary = fragmentArbitrary
    .map(parseQuery)
    .filter(terms => terms.length > 0);

  assertProperty(termsArbitrary, terms => {
    const pattern = new RegExp(createModernFragment(terms));
    const isMatch = textIndex => pattern.test(index.searchTexts[textIndex]);

    expect(findCandidates(index, terms).filter(isMatch)).toEqual(
      [...VERSES.keys()].filter(isMatch),
    );
  });
});

test.each(SEARCH_MODES)('the %s mode never throws', mode => {
  assertProperty(noiseArbitrary, query => {
    expect(() => runSearch(mode, query)).not.toThrow();
  });
});

import fc from 'fast-check';
import {ALPHABET} from '../../../logic/hebrew/normalization';
import {
  FILTER_CATEGORIES,
  filterChapters,
  isOpeningLetter,
  toggleFilter,
} from '../../../logic/search/filters';

const FAVORITES = [23, 121];
const ALL_FILTERS = Object.entries(FILTER_CATEGORIES).flatMap(
  ([categoryId, {values}]) => values.map(value => ({categoryId, value})),
);
const filterArbitrary = fc.constantFrom(...ALL_FILTERS);

const findChapters = (...filters) => filterChapters(filters, FAVORITES);

test('no filter passes all 150 chapters', () => {
  expect(findChapters()).toHaveLength(150);
});

test.each([
  ['weekday', 2, 30, 29],
  ['book', 5, 107, 106],
  ['topic', 'healing', 6, 1],
  ['group', 'generalTikkun', 16, 17],
  ['length', 'short', 1, 11],
  ['length', 'medium', 11, 91],
  ['length', 'long', 91, 17],
  ['praise', 'praise', 146, 145],
  ['zemirot', 'zemirot', 145, 144],
  ['favorites', true, 23, 24],
  ['letter', 'א', 1, 2],
])(
  '%s %s passes chapter %i but not %i',
  (categoryId, value, passed, failed) => {
    const chapterNumbers = findChapters({categoryId, value});

    expect(
      [passed, failed].filter(number => chapterNumbers.includes(number)),
    ).toEqual([passed]);
  },
);

test('two categories combine with AND', () => {
  fc.assert(
    fc.property(filterArbitrary, filterArbitrary, (first, second) => {
      fc.pre(first.categoryId !== second.categoryId);
      const secondChapters = findChapters(second);

      expect(findChapters(first, second)).toEqual(
        findChapters(first).filter(number => secondChapters.includes(number)),
      );
    }),
    {seed: 1},
  );
});

test('two values of one category combine with OR', () => {
  fc.assert(
    fc.property(filterArbitrary, filterArbitrary, (first, second) => {
      fc.pre(first.categoryId === second.categoryId);

      expect(new Set(findChapters(first, second))).toEqual(
        new Set([...findChapters(first), ...findChapters(second)]),
      );
    }),
    {seed: 1},
  );
});

test('isOpeningLetter holds for the letters that pass a chapter', () => {
  const expectedLetters = ALPHABET.filter(
    value => findChapters({categoryId: 'letter', value}).length > 0,
  );

  expect(ALPHABET.filter(isOpeningLetter)).toEqual(expectedLetters);
});

test('toggleFilter keeps the same value in another category', () => {
  const weekdayFilter = {categoryId: 'weekday', value: 1};
  const filters = [{categoryId: 'book', value: 1}, weekdayFilter];

  expect(toggleFilter(filters, {categoryId: 'book', value: 1})).toEqual([
    weekdayFilter,
  ]);
});

import * as v from 'valibot';
import {
  saveName,
  savedNamesSchema,
  savedNamesSlice,
} from '../../../data/store/savedNamesSlice';
import {formatHebrewNumeral} from '../../../logic/hebrew/numerals';

const {reducer} = savedNamesSlice;
const createEntry = name => ({name, hasKeraSatan: false, hasNeshama: false});
const FULL_LIST = Array.from({length: 30}, (_, index) =>
  createEntry(formatHebrewNumeral(index + 1)),
);

test('a full list takes no new name', () => {
  expect(reducer(FULL_LIST, saveName(createEntry('דוד')))).toEqual(FULL_LIST);
});

test('a full list takes new options for a saved name', () => {
  const entry = {...FULL_LIST[0], hasNeshama: true};

  expect(reducer(FULL_LIST, saveName(entry))).toEqual([
    entry,
    ...FULL_LIST.slice(1),
  ]);
});

test('the schema drops only the invalid stored names', () => {
  const storedNames = [null, {name: 'David'}, {name: ''}, createEntry('דוד')];

  expect(v.parse(savedNamesSchema, storedNames)).toEqual([createEntry('דוד')]);
});

test('the schema resets an invalid option and keeps its name', () => {
  const storedNames = [{name: 'דוד', hasNeshama: 'yes'}];

  expect(v.parse(savedNamesSchema, storedNames)).toEqual([createEntry('דוד')]);
});

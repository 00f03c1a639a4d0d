import {ALPHABET} from '../../../logic/hebrew/normalization';
import {createNameSections} from '../../../logic/psalms/nameReading';

function getSectionLetters(entry) {
  return createNameSections(entry)
    .map(section => section.letter)
    .join('');
}

test('each letter has the eight verses that start with it', () => {
  const initials = createNameSections({name: ALPHABET.join('')}).map(section =>
    section.verses.map(verse => verse.text[0]).join(''),
  );

  expect(initials).toEqual(ALPHABET.map(letter => letter.repeat(8)));
});

test.each([
  ['keeps a repeated letter', {name: 'דוד'}, 'דוד'],
  ['folds final letters', {name: 'חן בן'}, 'חנבנ'],
  ['adds kera satan', {name: 'גד', hasKeraSatan: true}, 'גדקרעשטנ'],
  ['adds neshama', {name: 'גד', hasNeshama: true}, 'גדנשמה'],
  ['adds nothing to an empty name', {name: '', hasNeshama: true}, ''],
])('%s', (_, entry, expectedLetters) => {
  expect(getSectionLetters(entry)).toBe(expectedLetters);
});

test('kera satan ends with the line that it abbreviates', () => {
  const sections = createNameSections({name: 'גד', hasKeraSatan: true});

  const words = sections.at(-1).closingLine.split(' ');

  expect(words.map(word => word[0]).join('')).toBe('קרעשטנ');
});

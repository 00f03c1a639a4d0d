import {cleanVerseText} from '../../../../scripts/content/scripture/cleanVerseText';

test.each([
  ['an accent', '\u0591'],
  ['meteg', '\u05BD'],
  ['an extraordinary dot', '\u05C4'],
  ['a zero-width joiner', '\u200D'],
])('removes %s from a word', (_, mark) => {
  expect(cleanVerseText(`א${mark}ב`)).toBe('אב');
});

test.each([
  ['maqaf', 'א\u05BEב'],
  ['sof pasuq', 'אב\u05C3'],
  ['holam haser for vav', 'עו\u05BAן'],
  ['qamats qatan', 'כ\u05C7ל'],
  ['a line break', 'א\nב'],
])('keeps %s', (_, text) => {
  expect(cleanVerseText(text)).toBe(text);
});

test('leaves one plain space where a paseq stood', () => {
  expect(cleanVerseText('א\u00A0\u05C0 ב')).toBe('א ב');
});

test('removes an inverted nun with its space', () => {
  expect(cleanVerseText('\u05C6 אב')).toBe('אב');
});

test('removes the space that a dropped ketiv leaves after a maqaf', () => {
  expect(cleanVerseText('על־ פני')).toBe('על־פני');
});

test('removes the space that a dropped ketiv leaves before a sof pasuq', () => {
  expect(cleanVerseText('דברו ׃')).toBe('דברו׃');
});

test('writes the yod of Jerusalem between its two vowels', () => {
  expect(cleanVerseText('ירושל\u05B7\u05A5\u200D\u05B4ם')).toBe(
    'ירושל\u05B7י\u05B4ם',
  );
});

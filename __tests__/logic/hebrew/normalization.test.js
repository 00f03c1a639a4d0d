import fc from 'fast-check';
import {
  extractLetters,
  foldFinalLetters,
  normalizeQuotes,
  removeMarks,
} from '../../../logic/hebrew/normalization';

describe('removeMarks', () => {
  test.each([
    ['vowel points and accents', 'אַ֥שְֽׁרֵי', 'אשרי'],
    ['direction marks', '\u200F\u2067דוד\u2069', 'דוד'],
    ['the points of presentation forms', '\uFB2Aל\uFB4Bם', 'שלום'],
    ['a Yiddish ligature', 'ח\uFB1Fם', 'חיים'],
  ])('undoes %s', (_, text, expectedText) => {
    expect(removeMarks(text)).toBe(expectedText);
  });

  test('keeps the maqaf between two words', () => {
    expect(removeMarks('כִּי־טוֹב')).toBe('כי־טוב');
  });
});

test('foldFinalLetters gives the five base letters', () => {
  expect(foldFinalLetters('ךםןףץ')).toBe('כמנפצ');
});

test('normalizeQuotes gives geresh and gershayim', () => {
  expect(normalizeQuotes(`ה' ד’ כ"ג ק”נ`)).toBe('ה׳ ד׳ כ״ג ק״נ');
});

test('extractLetters returns only base letters for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(extractLetters(`${text}ם`)).toMatch(/^[א-יכלמנסעפצ-ת]+$/);
    }),
    {seed: 1},
  );
});

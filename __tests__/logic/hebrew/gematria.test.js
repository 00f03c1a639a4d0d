import {
  calculateGematria,
  parseHebrewNumeral,
} from '../../../logic/hebrew/gematria';
import {formatPunctuatedNumeral} from '../../../logic/hebrew/numerals';

describe('calculateGematria', () => {
  test('sums the values of all 22 letters to 1495', () => {
    expect(calculateGematria('אבגדהוזחטיכלמנסעפצקרשת')).toBe(1495);
  });

  test('counts a final letter as its base letter', () => {
    expect(calculateGematria('ךםןףץ')).toBe(20 + 40 + 50 + 80 + 90);
  });

  test('ignores points, quotes, digits and Latin letters', () => {
    expect(calculateGematria(' חַ״י 12 ab')).toBe(18);
  });
});

describe('parseHebrewNumeral', () => {
  test('inverts formatting for 1 to 999', () => {
    const values = Array.from({length: 999}, (_, index) => index + 1);

    expect(values.map(formatPunctuatedNumeral).map(parseHebrewNumeral)).toEqual(
      values,
    );
  });

  test.each([
    ['קן', 150],
    ['יה', 15],
  ])('accepts the variant %s as %i', (numeral, expectedValue) => {
    expect(parseHebrewNumeral(numeral)).toBe(expectedValue);
  });

  test.each(['', 'אב', 'גכ', 'שלום', '23'])('returns null for "%s"', text => {
    expect(parseHebrewNumeral(text)).toBeNull();
  });
});

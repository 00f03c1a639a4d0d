import {gematriya} from '@hebcal/core';
import {formatPunctuatedNumeral} from '../../../logic/hebrew/numerals';

test('numerals from 1 to 999 agree with Hebcal', () => {
  const values = Array.from({length: 999}, (_, index) => index + 1);

  expect(values.map(formatPunctuatedNumeral)).toEqual(values.map(gematriya));
});

import {combineScales} from '../../styles/combineScales';

test.each([
  ['multiplies the two scales', 1.2, {fontScale: 1.5, contentWidth: 390}, 1.8],
  [
    'stops where a word would no longer fit',
    2.5,
    {fontScale: 2, contentWidth: 360},
    3,
  ],
  [
    'never reduces the chosen size',
    2.5,
    {fontScale: 1, contentWidth: 280},
    2.5,
  ],
])('combineScales %s', (_, scale, display, expectedScale) => {
  expect(combineScales('reading', scale, display)).toBeCloseTo(expectedScale);
});

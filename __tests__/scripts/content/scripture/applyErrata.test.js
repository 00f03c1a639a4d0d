import {applyErrata} from '../../../../scripts/content/scripture/applyErrata';

const VERSES = [
  {osisId: 'Ps.1.1', text: 'one two two'},
  {osisId: 'Ps.1.2', text: 'one'},
];

test('corrects only the verse that the erratum names', () => {
  const errata = [{verse: 'Ps.1.1', source: 'one', corrected: 'three'}];

  expect(applyErrata(VERSES, errata)).toEqual([
    {osisId: 'Ps.1.1', text: 'three two two'},
    {osisId: 'Ps.1.2', text: 'one'},
  ]);
});

test('fails on an erratum that no longer applies', () => {
  const errata = [{verse: 'Ps.1.2', source: 'two', corrected: 'three'}];

  expect(() => applyErrata(VERSES, errata)).toThrow(
    'Erratum for Ps.1.2 expects "two" once, found 0',
  );
});

test('fails on an erratum that matches twice', () => {
  const errata = [{verse: 'Ps.1.1', source: 'two', corrected: 'three'}];

  expect(() => applyErrata(VERSES, errata)).toThrow('found 2');
});

test('fails on an erratum for an unknown verse', () => {
  const errata = [{verse: 'Ps.1.9', source: 'one', corrected: 'three'}];

  expect(() => applyErrata(VERSES, errata)).toThrow('Erratum for Ps.1.9');
});

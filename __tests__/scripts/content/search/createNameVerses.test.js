import {createNameVerses} from '../../../../scripts/content/search/createNameVerses';

const Ps = [['אור טוב׃']];

test('takes no other verse for a pair that Psalms has', () => {
  expect(createNameVerses({Ps, Gen: [['אב׃']]})).toEqual({
    psalmReferences: {אב: [[1, 1]]},
    otherVerses: {},
  });
});

test('takes three verses for a missing pair, from preferred books first', () => {
  const scripture = {Ps, Gen: [['גד׃', 'גד׃', 'גד׃']], Prov: [['גד׃']]};

  const verses = createNameVerses(scripture).otherVerses.גד;

  expect(verses.map(verse => verse.bookId)).toEqual(['Prov', 'Gen', 'Gen']);
});

test('throws if a chosen verse has an unexpected character', () => {
  expect(() => createNameVerses({Ps, Gen: [['[גד]׃']]})).toThrow(
    'Gen.1.1 has the unexpected character U+005B',
  );
});

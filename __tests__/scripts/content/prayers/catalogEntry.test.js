import {createCatalogEntry} from '../../../../scripts/content/prayers/catalogEntry';
import {compileSamplePrayer} from '../../../../test/compileSamplePrayer';

const AMEN = {id: 'amen', text: 'אָמֵן'};

function createSampleEntry(sections, fields) {
  return createCatalogEntry(compileSamplePrayer(sections, fields));
}

test('a text that all rites share has no rite variants', () => {
  expect(createSampleEntry([AMEN]).hasRiteVariants).toBe(false);
});

test('a section of one rite is a rite variant', () => {
  const entry = createSampleEntry([
    AMEN,
    {id: 'selah', rites: ['baladi'], text: 'סֶלָה'},
  ]);

  expect(entry.hasRiteVariants).toBe(true);
});

test('lists the rites whose shown text has gender forms', () => {
  const entry = createSampleEntry(
    [AMEN, {id: 'thanks', rites: ['mizrach'], text: '{מוֹדֶה|מוֹדָה}'}],
    {riteFallbacks: {baladi: 'mizrach'}},
  );

  expect(entry.genderedRites).toEqual(['mizrach', 'baladi']);
});

test('lists a named insert only in the rites that have it', () => {
  const entry = createSampleEntry([
    AMEN,
    {
      id: 'insert',
      rites: ['mizrach'],
      when: ['shabbat'],
      insertName: 'רצה',
      text: 'רְצֵה',
    },
  ]);

  expect(entry.insertsByRite).toEqual({
    mizrach: [{name: 'רצה', insertIds: ['shabbat']}],
    sephardi: [],
    ashkenazi: [],
    baladi: [],
  });
});

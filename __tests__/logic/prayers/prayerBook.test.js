import fc from 'fast-check';
import {
  CONDITION_IDS,
  DATE_CONDITION_IDS,
} from '../../../logic/prayers/conditions';
import {loadPrayer} from '../../../logic/prayers/loadPrayer';
import {
  NAME_READING_ID,
  PRAYER_IDS,
  getCatalogEntry,
} from '../../../logic/prayers/prayerCatalog';
import {resolvePrayer} from '../../../logic/prayers/resolvePrayer';
import {GENDERS, RITES} from '../../../logic/prayers/rites';
import {listPrayerIds} from '../../../scripts/content/prayers/prayerFiles';

const FILE_IDS = listPrayerIds();
const PROPERTY_OPTIONS = {seed: 5787, numRuns: 400};

const arbitraryOptions = fc.record({
  rite: fc.constantFrom(...RITES),
  gender: fc.constantFrom(...GENDERS),
  conditionIds: fc.subarray(CONDITION_IDS),
  nightNumber: fc.integer({min: 1, max: 49}),
});

function getText(prayerId, options, skippedTiming) {
  return resolvePrayer(loadPrayer(prayerId), options)
    .filter(row => row.timing !== skippedTiming)
    .flatMap(row => row.segments)
    .filter(segment => segment.timing !== skippedTiming)
    .map(segment => segment.text)
    .join(' ');
}

test('the default list has exactly the prayers that have a file', () => {
  expect([...PRAYER_IDS].sort()).toEqual([...FILE_IDS, NAME_READING_ID].sort());
});

describe.each(FILE_IDS)('%s', prayerId => {
  const forms = RITES.flatMap(rite => GENDERS.map(gender => [rite, gender]));

  test.each(forms)('has pointed text or psalms in %s, %s', (rite, gender) => {
    const rows = resolvePrayer(loadPrayer(prayerId), {
      rite,
      gender,
      conditionIds: ['grain'],
    });

    expect(
      rows.some(
        row => row.kind === 'chapters' || /[\u05B0-\u05BB]/.test(row.text),
      ),
    ).toBe(true);
  });
});

test('the rows of any reading have distinct ids', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FILE_IDS),
      arbitraryOptions,
      (prayerId, options) => {
        const ids = resolvePrayer(loadPrayer(prayerId), options).map(
          row => row.id,
        );

        expect([...new Set(ids)]).toEqual(ids);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('no text depends on a rite or gender choice that its screen omits', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FILE_IDS),
      arbitraryOptions,
      (prayerId, options) => {
        const {hasRiteVariants, genderedRites} = getCatalogEntry(prayerId);
        const rite = hasRiteVariants ? options.rite : 'sephardi';
        const gender = genderedRites.includes(rite) ? options.gender : 'm';

        expect(getText(prayerId, {...options, rite, gender})).toBe(
          getText(prayerId, options),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['fromSunset', 'conditionIds'],
  ['untilSunset', 'eveningConditionIds'],
])(
  'skipping what is labelled %s leaves the text of %s',
  (skippedTiming, conditionField) => {
    const conditionIds = fc
      .subarray(DATE_CONDITION_IDS)
      .map(ids => [...ids, 'grain']);
    const twilightOptions = fc.record({
      rite: fc.constantFrom(...RITES),
      gender: fc.constantFrom(...GENDERS),
      conditionIds,
      eveningConditionIds: conditionIds,
    });
    fc.assert(
      fc.property(
        fc.constantFrom('birkatHamazon', 'meeinShalosh'),
        twilightOptions,
        (prayerId, options) => {
          const {rite, gender} = options;

          expect(getText(prayerId, options, skippedTiming)).toBe(
            getText(prayerId, {
              rite,
              gender,
              conditionIds: options[conditionField],
            }),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

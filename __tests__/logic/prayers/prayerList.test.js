import fc from 'fast-check';
import {PRAYER_IDS} from '../../../logic/prayers/prayerCatalog';
import {
  arrangePrayerList,
  countDividers,
  deleteDivider,
  findDividerIndex,
  getSeasonalPrayerIds,
  insertDivider,
  moveItem,
  reconcileItems,
} from '../../../logic/prayers/prayerList';
import {createPrayerListItems} from '../../../test/createPrayerListItems';

const ORDINARY_DAY = {seasonIds: []};
const OMER_IN_NISAN = {seasonIds: ['trees', 'omer']};
const PROPERTY_OPTIONS = {seed: 5787, numRuns: 200};

function getIds(items) {
  return items.map(item => item.id);
}

describe('reconcileItems', () => {
  test('gives every prayer, visible, when nothing is stored', () => {
    expect(reconcileItems([])).toEqual(createPrayerListItems(PRAYER_IDS));
  });

  test('adds the prayers of a later version after any stored list', () => {
    const storedIds = fc.shuffledSubarray([
      ...PRAYER_IDS,
      'divider1',
      'divider2',
    ]);
    fc.assert(
      fc.property(storedIds, fc.subarray(PRAYER_IDS), (ids, hiddenIds) => {
        const storedItems = createPrayerListItems(ids, hiddenIds);
        const newIds = PRAYER_IDS.filter(id => !ids.includes(id));

        expect(reconcileItems(storedItems)).toEqual([
          ...storedItems,
          ...createPrayerListItems(newIds),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('drops unknown and repeated prayers', () => {
    const items = reconcileItems(
      createPrayerListItems(['unknown', 'challah', 'challah']),
    );

    expect(getIds(items).sort()).toEqual([...PRAYER_IDS].sort());
  });

  test('drops a sixth divider', () => {
    const dividerIds = [1, 2, 3, 4, 5, 6].map(number => `divider${number}`);

    expect(
      countDividers(reconcileItems(createPrayerListItems(dividerIds))),
    ).toBe(5);
  });
});

describe('editing', () => {
  const items = createPrayerListItems(['tzitzit', 'divider1', 'challah']);

  test.each([
    [2, 0, ['challah', 'tzitzit', 'divider1']],
    [0, 1, ['divider1', 'tzitzit', 'challah']],
    [0, -1, ['tzitzit', 'divider1', 'challah']],
    [2, 3, ['tzitzit', 'divider1', 'challah']],
  ])('moving index %i to %i gives %j', (fromIndex, toIndex, expectedIds) => {
    expect(getIds(moveItem(items, fromIndex, toIndex))).toEqual(expectedIds);
  });

  test('inserts a divider with an unused id', () => {
    expect(getIds(insertDivider(items, 1))).toEqual([
      'tzitzit',
      'divider2',
      'divider1',
      'challah',
    ]);
  });

  test('deleting a divider keeps the items around it', () => {
    expect(getIds(deleteDivider(items, 'divider1'))).toEqual([
      'tzitzit',
      'challah',
    ]);
  });

  test('any edits keep each prayer once and at most five distinct dividers', () => {
    const index = fc.integer({min: -1, max: PRAYER_IDS.length + 6});
    const edit = fc.oneof(
      fc.tuple(index, index).map(indexes => list => moveItem(list, ...indexes)),
      index.map(dividerIndex => list => insertDivider(list, dividerIndex)),
      fc
        .constantFrom('divider2', 'divider5', 'challah')
        .map(id => list => deleteDivider(list, id)),
    );
    fc.assert(
      fc.property(fc.array(edit, {minLength: 20}), edits => {
        const editedItems = edits.reduce(
          (list, applyEdit) => applyEdit(list),
          reconcileItems([]),
        );

        expect(reconcileItems(editedItems)).toEqual(editedItems);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findDividerIndex', () => {
  const listOptions = {calendarDay: ORDINARY_DAY, seasonalMode: 'auto'};

  test.each([
    ['keeps an index between listed prayers', ['tzitzit', 'challah'], 1],
    ['skips a prayer out of season', ['omerCount', 'tzitzit', 'challah'], 2],
    ['skips a hidden prayer', ['tefillin', 'tzitzit', 'challah'], 2],
    ['skips a divider', ['tzitzit', 'divider1', 'challah', 'songOfSongs'], 3],
    ['keeps the index if one prayer is listed', ['tzitzit', 'omerCount'], 1],
  ])('%s', (_, ids, expectedIndex) => {
    const items = createPrayerListItems(ids, ['tefillin']);

    expect(findDividerIndex(items, 1, listOptions)).toBe(expectedIndex);
  });
});

describe('arrangePrayerList', () => {
  test('forms no empty group from leading, adjacent or trailing dividers', () => {
    const items = createPrayerListItems([
      'divider1',
      'tzitzit',
      'tefillin',
      'divider2',
      'divider3',
      'challah',
      'divider4',
    ]);

    const {groups} = arrangePrayerList(items, {
      calendarDay: ORDINARY_DAY,
      seasonalMode: 'auto',
    });

    expect(groups).toEqual([['tzitzit', 'tefillin'], ['challah']]);
  });

  test('lists only the prayers in season in auto mode', () => {
    const items = createPrayerListItems(['chanukahCandles', 'omerCount']);

    expect(
      arrangePrayerList(items, {
        calendarDay: OMER_IN_NISAN,
        seasonalMode: 'auto',
      }),
    ).toEqual({
      groups: [['omerCount']],
      hiddenIds: [],
      outOfSeasonIds: ['chanukahCandles'],
    });
  });

  test('lists a prayer out of season in always mode', () => {
    const {groups} = arrangePrayerList(createPrayerListItems(['omerCount']), {
      calendarDay: ORDINARY_DAY,
      seasonalMode: 'always',
    });

    expect(groups).toEqual([['omerCount']]);
  });

  test('keeps a hidden prayer hidden in its season', () => {
    const items = createPrayerListItems(['omerCount'], ['omerCount']);

    expect(
      arrangePrayerList(items, {
        calendarDay: OMER_IN_NISAN,
        seasonalMode: 'auto',
      }),
    ).toEqual({
      groups: [],
      hiddenIds: ['omerCount'],
      outOfSeasonIds: [],
    });
  });
});

test('the seasonal prayers exclude a hidden one', () => {
  const items = createPrayerListItems(
    [...PRAYER_IDS, 'divider1'],
    ['treesBlessing'],
  );

  expect(getSeasonalPrayerIds(items, OMER_IN_NISAN)).toEqual(['omerCount']);
});

import * as v from 'valibot';
import {prayerListSchema} from '../../../data/store/prayerListSlice';
import {PRAYER_IDS} from '../../../logic/prayers/prayerCatalog';
import {createPrayerListItems} from '../../../test/createPrayerListItems';

test('a stored value that is not a list gives the default list', () => {
  expect(v.parse(prayerListSchema, {})).toEqual(
    createPrayerListItems(PRAYER_IDS),
  );
});

test('an invalid stored item leaves the other items as they were', () => {
  const [first, second] = createPrayerListItems(
    ['challah', 'divider1'],
    ['challah'],
  );

  const items = v.parse(prayerListSchema, [
    first,
    {kind: 'link'},
    null,
    second,
  ]);

  expect(items.slice(0, 2)).toEqual([first, second]);
});

import {PRAYER_IDS} from '../../logic/prayers/prayerCatalog';
import {createPrayerListItems} from '../../test/createPrayerListItems';
import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

const DAY_MS = 24 * 60 * 60 * 1000;
const CHANUKAH_ROSH_CHODESH = '2026-12-10T10:00:00+02:00';
const FRIDAY_EVENING = '2026-12-11T17:00:00+02:00';
const OMER_NIGHT = '2027-05-14T21:00:00+03:00';
const OMER_DAYTIME = '2027-05-14T10:00:00+03:00';

const LISTED_IDS = [
  'chanukahCandles',
  'morningBlessings',
  'birkatHamazon',
  'meeinShalosh',
  'travelersPrayer',
  'bedtimeShema',
  'divider1',
  'generalTikkun',
  'nameReading',
  'songOfSongs',
];
const HIDDEN_IDS = PRAYER_IDS.filter(id => !LISTED_IDS.includes(id));
const editedList = {
  now: CHANUKAH_ROSH_CHODESH,
  prayerList: createPrayerListItems([...LISTED_IDS, ...HIDDEN_IDS], HIDDEN_IDS),
};

function captureList(name, appOptions, ...testIDs) {
  captureScene(name, appOptions, page =>
    tapControls(page, 'home.prayersButton', ...testIDs),
  );
}

function capturePrayer(name, prayerId, appOptions, ...testIDs) {
  const settings = {seasonalMode: 'always', ...appOptions.settings};
  captureList(
    `prayer-${name}`,
    {...appOptions, settings},
    `prayers.prayer.${prayerId}`,
    ...testIDs,
  );
}

captureList('prayers-default', {});
captureList('prayers-edited', editedList);
captureList('prayers-more', editedList, 'prayers.moreButton');
captureList('prayers-none-hidden', {}, 'prayers.moreButton');
captureList('prayers-all-hidden', {
  prayerList: createPrayerListItems(PRAYER_IDS, PRAYER_IDS),
});

captureList('editor-list', editedList, 'prayers.editButton');
captureList(
  'editor-move-sheet',
  editedList,
  'prayers.editButton',
  'prayerListEditor.handle.morningBlessings',
);
captureList(
  'editor-five-dividers',
  {},
  'prayers.editButton',
  ...Array(5).fill('prayerListEditor.addDividerButton'),
);

const chanukah = {now: CHANUKAH_ROSH_CHODESH};
capturePrayer('grace', 'birkatHamazon', chanukah);
capturePrayer(
  'grace-contents',
  'birkatHamazon',
  chanukah,
  'prayer.contentsButton',
);
capturePrayer(
  'grace-insert',
  'birkatHamazon',
  chanukah,
  'prayer.contentsButton',
  'prayer.contents.landHeading',
);
capturePrayer(
  'grace-inserted-words',
  'birkatHamazon',
  {now: FRIDAY_EVENING, settings: {rite: 'mizrach'}},
  'prayer.contentsButton',
  'prayer.contents.zimmunHeading',
);
capturePrayer('rite-sheet', 'morningBlessings', {}, 'prayer.riteButton');
capturePrayer('rite-fallback', 'travelersPrayer', {settings: {rite: 'baladi'}});
capturePrayer('centered', 'generalTikkun', {settings: {align: 'center'}});
capturePrayer('foods', 'meeinShalosh', chanukah, 'prayer.food.wine');
capturePrayer(
  'sunset-inserts',
  'meeinShalosh',
  {now: FRIDAY_EVENING},
  'prayer.bottomButton',
);
capturePrayer(
  'insert-switches',
  'meeinShalosh',
  {now: FRIDAY_EVENING},
  'prayer.contentsButton',
);
capturePrayer('chapters', 'praisePsalms', {});
capturePrayer('chanukah', 'chanukahCandles', chanukah);
capturePrayer('chanukah-out-of-season', 'chanukahCandles', {});
capturePrayer('omer', 'omerCount', {now: OMER_NIGHT});
capturePrayer(
  'omer-count',
  'omerCount',
  {now: OMER_NIGHT},
  'prayer.jumpToCountButton',
);
capturePrayer('omer-daytime', 'omerCount', {now: OMER_DAYTIME});
capturePrayer('omer-out-of-season', 'omerCount', {});
capturePrayer('trees-out-of-season', 'treesBlessing', {});

captureScene('prayer-day-changed', {now: OMER_NIGHT}, async page => {
  await tapControls(page, 'home.prayer.omerCount');
  await page.getByTestId('prayer.nightCard').waitFor();
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.getByTestId('prayer.refreshButton').waitFor();
});
captureScene('home-seasonal-prayers', {now: '2027-04-25T21:00:00+03:00'});
captureScene('reader-opening-prayer', {}, page =>
  tapControls(page, 'home.readButton', 'reader.psalmsOpening'),
);

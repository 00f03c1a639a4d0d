import fc from 'fast-check';
import {toggleFavorite} from '../../../data/store/favoritesSlice';
import {
  addDivider,
  movePrayerListItem,
  prayerListSlice,
  removeDivider,
  setPrayerHidden,
} from '../../../data/store/prayerListSlice';
import {
  dismissCatchUp,
  setChaptersRead,
  setOtherReading,
  setPortionPosition,
} from '../../../data/store/progressSlice';
import {updateReminderSettings} from '../../../data/store/reminderSettingsSlice';
import {deleteName, saveName} from '../../../data/store/savedNamesSlice';
import {
  SETTING_OPTIONS,
  updateSettings,
} from '../../../data/store/settingsSlice';
import {readStoredState} from '../../../data/store/storedState';
import {PLANS} from '../../../logic/psalms/readingPlans';
import {TEXT_SCALE, snapToRange} from '../../../logic/settings/scales';
import {TODAY} from '../../../test/days';
import {createFakeStorage} from '../../../test/fakes/createFakeStorage';
import {flushStorage, launchStore} from '../../../test/launchStore';

jest.useFakeTimers();

// Each action is followed by a random delay, and the longest one by a restart.
const RESTART_DELAY_MS = 19;

const createRecord = fields => fc.record(fields, {noNullPrototype: true});
const prayerIds = prayerListSlice
  .getInitialState()
  .map(item => item.prayerId)
  .filter(Boolean);

const chapterNumber = fc.integer({min: 1, max: 150});
const dayNumber = fc.integer({min: TODAY, max: TODAY + 90});
const listIndex = fc.nat(prayerIds.length - 1);
const name = fc.constantFrom('דוד', 'שרה בת רחל', 'משה בן לאה');
const portionKey = createRecord({plan: fc.constantFrom(...PLANS), dayNumber});
const position = createRecord({
  chapterNumber,
  verseNumber: fc.integer({min: 1, max: 2}),
});

const action = fc.oneof(
  ...Object.entries(SETTING_OPTIONS).map(([settingName, options]) =>
    createRecord({[settingName]: fc.constantFrom(...options)}).map(
      updateSettings,
    ),
  ),
  fc
    .nat(400)
    .map(percent =>
      updateSettings({textScale: snapToRange(percent / 100, TEXT_SCALE)}),
    ),
  createRecord({
    chapter: chapterNumber,
    addedAt: fc.constant('2027-01-12T08:00:00.000Z'),
  }).map(toggleFavorite),
  createRecord({
    portionKey,
    chapterNumbers: fc.uniqueArray(chapterNumber),
    isRead: fc.boolean(),
  }).map(setChaptersRead),
  createRecord({portionKey, position: fc.option(position)}).map(
    setPortionPosition,
  ),
  fc
    .option(
      createRecord({source: fc.oneof(portionKey, fc.constant({})), position}),
    )
    .map(setOtherReading),
  dayNumber.map(dismissCatchUp),
  createRecord({fromIndex: listIndex, toIndex: listIndex}).map(
    movePrayerListItem,
  ),
  createRecord({
    prayerId: fc.constantFrom(...prayerIds),
    isHidden: fc.boolean(),
  }).map(setPrayerHidden),
  listIndex.map(addDivider),
  fc.integer({min: 1, max: 5}).map(number => removeDivider(`divider${number}`)),
  createRecord({
    name,
    hasKeraSatan: fc.boolean(),
    hasNeshama: fc.boolean(),
  }).map(saveName),
  name.map(deleteName),
  createRecord({
    dailyOn: fc.boolean(),
    time: fc.constantFrom('00:00', '07:30', '23:59'),
    message: fc.string({unit: 'grapheme'}),
  }).map(updateReminderSettings),
);

function getStoredSlices(store) {
  const {storageStatus, _persist, ...slices} = store.getState();
  return slices;
}

test('1,000 random actions with restarts leave the stored state equal to the state in memory', async () => {
  const steps = fc.sample(fc.tuple(action, fc.nat(RESTART_DELAY_MS)), {
    seed: 7,
    numRuns: 1000,
    unbiased: true,
  });
  const storage = createFakeStorage();
  const uninterruptedStore = await launchStore(createFakeStorage());
  let store = await launchStore(storage);

  for (const [nextAction, delayMs] of steps) {
    store.dispatch(nextAction);
    uninterruptedStore.dispatch(nextAction);
    await jest.advanceTimersByTimeAsync(delayMs);
    if (delayMs === RESTART_DELAY_MS) {
      store = await launchStore(storage);
    }
  }
  await flushStorage();

  expect((await readStoredState(storage)).state).toEqual(
    getStoredSlices(store),
  );
  expect(getStoredSlices(store)).toEqual(getStoredSlices(uninterruptedStore));
});

import {
  selectFavoriteChapterNumbers,
  toggleFavorite,
} from '../../../data/store/favoritesSlice';
import {setChaptersRead} from '../../../data/store/progressSlice';
import {updateSettings} from '../../../data/store/settingsSlice';
import {SNAPSHOT_KEYS} from '../../../data/store/snapshots';
import {
  STORAGE_VERSION,
  readStoredState,
} from '../../../data/store/storedState';
import {
  createFavorites,
  createStoredItems,
} from '../../../test/createStoredItems';
import {TODAY} from '../../../test/days';
import {createFakeStorage} from '../../../test/fakes/createFakeStorage';
import {flushStorage, launchStore} from '../../../test/launchStore';

jest.useFakeTimers();

const favorites = createFavorites([23, 121]);
const [newFavorite] = createFavorites([91]);

function createStorage(state = {favorites}, version) {
  return createFakeStorage(createStoredItems(state, version));
}

async function readFavorites(storage) {
  return selectFavoriteChapterNumbers((await readStoredState(storage)).state);
}

function truncateItem(storage, key) {
  storage.items.set(key, storage.items.get(key).slice(0, 60));
}

describe('validation', () => {
  test('an invalid setting falls back alone', async () => {
    const {state} = await readStoredState(
      createStorage({settings: {theme: 'dark', textScale: 9}}),
    );

    expect(state.settings).toMatchObject({theme: 'dark', textScale: 1});
  });

  test('an invalid favorite is dropped alone', async () => {
    const storage = createStorage({
      favorites: [null, {chapter: 151}, ...favorites],
    });

    expect(await readFavorites(storage)).toEqual([23, 121]);
  });

  test('an invalid slice falls back alone', async () => {
    expect(
      await readFavorites(createStorage({settings: 7, favorites})),
    ).toEqual([23, 121]);
  });
});

describe('before a read has succeeded', () => {
  test.each([
    ['is slow', storage => storage.delayNextRead(60000)],
    [
      'failed',
      storage => storage.getItem.mockRejectedValueOnce(new Error('I/O error')),
    ],
    ['found damaged data', storage => truncateItem(storage, SNAPSHOT_KEYS[0])],
  ])('nothing is written if it %s', async (_, injectFault) => {
    const storage = createStorage();
    injectFault(storage);
    const store = await launchStore(storage);

    store.dispatch(updateSettings({textScale: 2}));
    await jest.advanceTimersByTimeAsync(30000);

    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('a pinched text size outlasts the stored one', async () => {
    const storage = createStorage({settings: {textScale: 1.2}});
    storage.delayNextRead(6000);
    const store = await launchStore(storage);

    store.dispatch(updateSettings({textScale: 2}));
    await jest.advanceTimersByTimeAsync(6000);

    expect(store.getState().settings.textScale).toBe(2);
  });

  test('chapters that were read join the stored ones', async () => {
    const portionKey = {plan: 'monthly', dayNumber: TODAY};
    const storage = createStorage({
      progress: {portionRecords: [{...portionKey, readChapterNumbers: [23]}]},
    });
    storage.delayNextRead(6000);
    const store = await launchStore(storage);

    store.dispatch(
      setChaptersRead({portionKey, chapterNumbers: [24], isRead: true}),
    );
    await jest.advanceTimersByTimeAsync(6000);

    expect(
      store.getState().progress.portionRecords[0].readChapterNumbers,
    ).toEqual([23, 24]);
  });
});

test('a slow read that finishes after its retry undoes nothing', async () => {
  const storage = createStorage();
  storage.delayNextRead(6000);
  const store = await launchStore(storage);
  await store.recoverStorage();
  await flushStorage();

  store.dispatch(toggleFavorite(newFavorite));
  await jest.advanceTimersByTimeAsync(7000);

  expect(await readFavorites(storage)).toEqual([23, 91, 121]);
});

describe('full storage', () => {
  async function addFavoriteToFullStorage() {
    const storage = createStorage();
    const store = await launchStore(storage);
    storage.setItem.mockImplementationOnce(async key => {
      truncateItem(storage, key);
      throw new Error('Disk full');
    });
    store.dispatch(toggleFavorite(newFavorite));
    await flushStorage();
    return {storage, store};
  }

  test('keeps the earlier state', async () => {
    const {storage} = await addFavoriteToFullStorage();

    expect(await readFavorites(storage)).toEqual([23, 121]);
  });

  test.each([
    ['a retry', store => store.recoverStorage()],
    [
      'the next change',
      store => store.dispatch(updateSettings({theme: 'dark'})),
    ],
  ])('saves the failed change with %s', async (_, triggerWrite) => {
    const {storage, store} = await addFavoriteToFullStorage();

    triggerWrite(store);
    await flushStorage();

    expect(await readFavorites(storage)).toEqual([23, 91, 121]);
  });
});

describe('truncated data', () => {
  test.each(SNAPSHOT_KEYS)(
    'in %s is restored from the other snapshot',
    async key => {
      const storage = createStorage();
      await launchStore(storage);

      truncateItem(storage, key);

      expect(await readFavorites(storage)).toEqual([23, 121]);
    },
  );

  test('with no intact snapshot is archived when the reader starts over', async () => {
    const storage = createFakeStorage({[SNAPSHOT_KEYS[0]]: '{"sequ'});
    const store = await launchStore(storage);

    await store.recoverStorage();
    await flushStorage();

    expect(store.getState().storageStatus).toBe('ready');
    expect(storage.items.get(`${SNAPSHOT_KEYS[0]}.damaged`)).toBe('{"sequ');
  });
});

describe('data from a newer version', () => {
  test('is shown as far as it is understood', async () => {
    const store = await launchStore(
      createStorage({favorites}, STORAGE_VERSION + 1),
    );

    expect(store.getState()).toMatchObject({
      favorites,
      storageStatus: 'newerVersion',
    });
  });

  test('is never overwritten', async () => {
    const storage = createStorage({favorites}, STORAGE_VERSION + 1);
    const store = await launchStore(storage);

    store.dispatch(updateSettings({textScale: 2}));
    await flushStorage();

    expect(storage.setItem).not.toHaveBeenCalled();
  });
});

import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {favoritesSlice} from './favoritesSlice';
import {prayerListSlice} from './prayerListSlice';
import {progressSlice} from './progressSlice';
import {reminderSettingsSlice} from './reminderSettingsSlice';
import {replayEarlyActions} from './replayEarlyActions';
import {savedNamesSlice} from './savedNamesSlice';
import {settingsSlice} from './settingsSlice';
import {archiveDamagedSnapshots, createSnapshotWriter} from './snapshots';
import {
  reportSlowRead,
  setStorageStatus,
  storageStatusSlice,
} from './storageStatusSlice';
import {STORAGE_VERSION, readStoredState} from './storedState';

export const SLOW_READ_TIMEOUT_MS = 2000;

const rootReducer = combineSlices(
  settingsSlice,
  favoritesSlice,
  progressSlice,
  prayerListSlice,
  savedNamesSlice,
  reminderSettingsSlice,
  storageStatusSlice,
);

/**
 * Creates the store and starts reading `storage`. redux-persist overwrites
 * stored data after a failed read, so it starts only once a read has succeeded.
 */
export function createAppStore(storage) {
  let loadedState = null;
  let writeSnapshot = null;
  let persistor = null;
  let pendingReset = null;

  const persistConfig = {
    key: 'root',
    version: STORAGE_VERSION,
    blacklist: [storageStatusSlice.name],
    timeout: 0,
    serialize: false,
    getStoredState: async () => loadedState,
    storage: {setItem: (_, state) => saveState(state)},
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(replayEarlyActions),
  });
  const setStatus = status => store.dispatch(setStorageStatus(status));

  async function saveState(state) {
    try {
      await writeSnapshot(state);
      setStatus('ready');
    } catch {
      setStatus('writeFailed');
    }
  }

  function startPersisting({status, state, sequenceNumber}) {
    loadedState = state;
    writeSnapshot = createSnapshotWriter(storage, sequenceNumber);
    persistor = persistStore(store, null, () => setStatus(status));
    if (status === 'newerVersion') {
      persistor.pause();
    }
  }

  async function loadState() {
    const result = await readStoredState(storage).catch(() => ({
      status: 'readFailed',
    }));
    if (loadedState) {
      // A retry finished before this read did.
      return;
    }
    if (result.status === 'readFailed' || result.status === 'damaged') {
      setStatus(result.status);
    } else {
      startPersisting(result);
    }
  }

  /** Takes the step that can clear the current storage fault. */
  function recoverStorage() {
    const {storageStatus, ...state} = store.getState();
    if (storageStatus === 'writeFailed') {
      return saveState(state);
    }
    if (storageStatus === 'damaged') {
      // A concurrent second run would archive the new snapshot over the damaged one.
      pendingReset ??= archiveDamagedSnapshots(storage)
        .then(loadState, loadState)
        .finally(() => {
          pendingReset = null;
        });
      return pendingReset;
    }
    return loadState();
  }

  /** Writes pending changes, including those made later in the current event. */
  function flushStorage() {
    return Promise.resolve().then(() => persistor?.flush());
  }

  const slowReadTimer = setTimeout(
    () => store.dispatch(reportSlowRead()),
    SLOW_READ_TIMEOUT_MS,
  );
  loadState().finally(() => clearTimeout(slowReadTimer));

  return {store, recoverStorage, flushStorage};
}

import {createMigrate} from 'redux-persist';
import * as v from 'valibot';
import {favoritesSchema} from './favoritesSlice';
import {prayerListSchema} from './prayerListSlice';
import {progressSchema} from './progressSlice';
import {reminderSettingsSchema} from './reminderSettingsSlice';
import {savedNamesSchema} from './savedNamesSlice';
import {createObjectSchema} from './schemaBuilders';
import {settingsSchema} from './settingsSlice';
import {readLatestSnapshot} from './snapshots';

export const STORAGE_VERSION = 1;

// MIGRATIONS[n] converts the state of version n - 1 to version n.
const MIGRATIONS = {};

const storedStateSchema = createObjectSchema({
  settings: settingsSchema,
  favorites: favoritesSchema,
  progress: progressSchema,
  prayerList: prayerListSchema,
  savedNames: savedNamesSchema,
  reminderSettings: reminderSettingsSchema,
});

function getReadStatus({state, isDamaged}) {
  if (isDamaged) {
    return 'damaged';
  }
  return state?._persist.version > STORAGE_VERSION ? 'newerVersion' : 'ready';
}

/**
 * Reads, migrates and validates the stored state, without writing. Resolves to
 * `{status, state, sequenceNumber}`, and rejects if `storage` fails.
 */
export async function readStoredState(storage) {
  const snapshot = await readLatestSnapshot(storage);
  const migrateState = createMigrate(MIGRATIONS);
  const status = getReadStatus(snapshot);
  const migratedState =
    status === 'ready'
      ? await migrateState(snapshot.state, STORAGE_VERSION)
      : snapshot.state;
  return {
    status,
    state: v.parse(storedStateSchema, migratedState),
    sequenceNumber: snapshot.sequenceNumber,
  };
}

import * as v from 'valibot';
import {integerSchema} from './schemaBuilders';

// Snapshots alternate between two keys, so a truncated write leaves the
// previous snapshot intact.
export const SNAPSHOT_KEYS = ['kinor.state.0', 'kinor.state.1'];

const snapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    sequenceNumber: v.pipe(integerSchema, v.minValue(0)),
    state: v.looseObject({_persist: v.object({version: integerSchema})}),
  }),
);

/** Resolves to the newest intact snapshot. `isDamaged` means that none is. */
export async function readLatestSnapshot(storage) {
  const texts = await Promise.all(
    SNAPSHOT_KEYS.map(key => storage.getItem(key)),
  );
  const [latestSnapshot] = texts
    .map(text => v.safeParse(snapshotSchema, text))
    .filter(result => result.success)
    .map(result => result.output)
    .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
  return (
    latestSnapshot ?? {
      sequenceNumber: 0,
      isDamaged: texts.some(text => text !== null),
    }
  );
}

/** Returns a function that writes each state in turn, after `sequenceNumber`. */
export function createSnapshotWriter(storage, sequenceNumber) {
  let nextSequenceNumber = sequenceNumber + 1;
  let previousWrite = Promise.resolve();

  async function writeSnapshot(state) {
    await storage.setItem(
      SNAPSHOT_KEYS[nextSequenceNumber % SNAPSHOT_KEYS.length],
      JSON.stringify({sequenceNumber: nextSequenceNumber, state}),
    );
    nextSequenceNumber += 1;
  }

  return function enqueueWrite(state) {
    const startWrite = () => writeSnapshot(state);
    previousWrite = previousWrite.then(startWrite, startWrite);
    return previousWrite;
  };
}

/** Moves unreadable snapshots to keys that later writes leave alone. */
export async function archiveDamagedSnapshots(storage) {
  for (const key of SNAPSHOT_KEYS) {
    const text = await storage.getItem(key);
    if (text !== null) {
      await storage.setItem(`${key}.damaged`, text);
      await storage.removeItem(key);
    }
  }
}

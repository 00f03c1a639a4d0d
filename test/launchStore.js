import {createAppStore} from '../data/store/createAppStore';

/** Runs fake timers until pending reads and writes have finished. */
export function flushStorage() {
  return jest.advanceTimersByTimeAsync(50);
}

/** Creates the app's store on `storage`, as a launch does. Needs fake timers. */
export async function launchStore(storage) {
  const {store, recoverStorage} = createAppStore(storage);
  await flushStorage();
  return {...store, recoverStorage};
}

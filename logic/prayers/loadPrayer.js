import prayerLoaders from '../../data/generated/prayerLoaders';

/** Returns the compiled prayer for `prayerId`, loading it on the first call. */
export function loadPrayer(prayerId) {
  return prayerLoaders[prayerId]();
}

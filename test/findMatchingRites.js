import {RITES} from '../logic/prayers/rites';
import {getPrayerText} from './getPrayerText';

/**
 * Returns the rites in which the unpointed text of `prayerId` matches the regex
 * source `pattern`. `options` are passed to getPrayerText.
 */
export function findMatchingRites(prayerId, pattern, options) {
  return RITES.filter(rite =>
    new RegExp(pattern).test(getPrayerText(prayerId, {rite, ...options})),
  );
}

import memoize from 'lodash.memoize';
import {resolvePrayer} from '../logic/prayers/resolvePrayer';
import {compilePrayer} from '../scripts/content/prayers/compilePrayer';
import {loadScripture} from '../scripts/content/scripture/loadScripture';

const getScripture = memoize(loadScripture);
const getPrayer = memoize(prayerId => compilePrayer(prayerId, getScripture()));

/**
 * Returns the recited text of `prayerId`, compiled from its YAML file, as
 * unpointed words separated by single spaces. A maqaf counts as a space.
 */
export function getPrayerText(prayerId, options) {
  return resolvePrayer(getPrayer(prayerId), {gender: 'm', ...options})
    .filter(row => row.kind === 'paragraph' || row.kind === 'count')
    .map(row => row.text)
    .join(' ')
    .replace(/[^א-ת\s־]/g, '')
    .replace(/[\s־]+/g, ' ')
    .trim();
}

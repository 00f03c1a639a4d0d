import catalog from '../../data/generated/prayerCatalog.json';
import {translate} from '../localization/localization';

/** The list entry that opens chapter 119 by name. It has no prayer file. */
export const NAME_READING_ID = 'nameReading';

/** Every entry of the prayer list, in its default order. */
export const PRAYER_IDS = [
  'chanukahCandles',
  'leavenSearch',
  'omerCount',
  'treesBlessing',
  'morningBlessings',
  'torahBlessings',
  'tzitzit',
  'tefillin',
  'intentDeclaration',
  'birkatHamazon',
  'meeinShalosh',
  'boreiNefashot',
  'travelersPrayer',
  'bedtimeShema',
  'challah',
  'moonBlessing',
  'generalTikkun',
  NAME_READING_ID,
  'songOfSongs',
  'hannahPrayer',
  'mannaPortion',
  'rambanLetter',
  'praisePsalms',
  'praiseSequence',
  'midnightTikkun',
  'tikkunNefesh',
  'psalmsOpening',
  'psalmsClosing',
];

/**
 * Returns `{title, season, hasRiteVariants, genderedRites, insertsByRite}`
 * for `prayerId`, without loading its text.
 */
export function getCatalogEntry(prayerId) {
  if (prayerId === NAME_READING_ID) {
    return {
      title: translate('prayers.nameReading'),
      season: null,
      hasRiteVariants: false,
      genderedRites: [],
      insertsByRite: {},
    };
  }
  return catalog[prayerId];
}

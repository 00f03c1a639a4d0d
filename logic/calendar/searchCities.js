import memoize from 'lodash.memoize';
import {foldFinalLetters, removeMarks} from '../hebrew/normalization';
import {translate} from '../localization/localization';
import {CITIES} from './cities';
import {formatCountryName} from './cityLabels';

const SEPARATORS = /[\s,\-–—־]+/;
const NON_LETTERS = /[^א-תa-z]/g;
const MIN_SKELETON_LENGTH = 2;

function splitWords(text) {
  return foldFinalLetters(removeMarks(text))
    .toLowerCase()
    .split(SEPARATORS)
    .map(word => word.replace(NON_LETTERS, ''));
}

/** Drops the vowel letters, in which spellings of one name differ. */
function getSkeleton(key) {
  return key.slice(0, 1) + key.slice(1).replace(/[אוי]/g, '');
}

/** Returns one key for each word of `name`, from that word to the end. */
function getSuffixKeys(name) {
  return splitWords(name).map((_, index, words) => words.slice(index).join(''));
}

function getCountryNames(city) {
  const aliases = translate('cities.countryAliases')[city.country] ?? [];
  return [formatCountryName(city), ...aliases];
}

const getSearchEntries = memoize(() =>
  CITIES.map(city => {
    const names = [city.nameHe, ...(city.aliases ?? []), city.id];
    const nameKeys = names.flatMap(getSuffixKeys);
    return {
      city,
      nameKeys,
      skeletons: nameKeys.map(getSkeleton),
      countryKeys: getCountryNames(city).flatMap(getSuffixKeys),
    };
  }).sort((a, b) => (a.city.nameHe < b.city.nameHe ? -1 : 1)),
);

/**
 * Returns the cities that match `query`, best first, or all of them in
 * alphabetical order if `query` is blank.
 */
export function searchCities(query) {
  const key = splitWords(query).join('');
  if (key === '' && removeMarks(query).trim() !== '') {
    return [];
  }
  const skeleton = getSkeleton(key);
  const hasSkeleton = skeleton.length >= MIN_SKELETON_LENGTH;
  const hasPrefix = (keys, prefix) =>
    keys.some(candidate => candidate.startsWith(prefix));
  const rankedPredicates = [
    ({nameKeys}) => nameKeys[0] === key,
    ({nameKeys}) => nameKeys.includes(key),
    ({nameKeys}) => nameKeys[0].startsWith(key),
    ({nameKeys}) => hasPrefix(nameKeys, key),
    ({countryKeys}) => hasPrefix(countryKeys, key),
    ({skeletons}) => hasSkeleton && skeletons[0].startsWith(skeleton),
    ({skeletons}) => hasSkeleton && hasPrefix(skeletons, skeleton),
  ];
  const entries = rankedPredicates.flatMap(isMatch =>
    getSearchEntries().filter(isMatch),
  );
  return [...new Set(entries)].map(entry => entry.city);
}

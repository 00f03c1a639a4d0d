import {
  DATE_CONDITION_IDS,
  FOOD_IDS,
  matchesConditions,
} from '../../../logic/prayers/conditions';
import {getRiteSections} from '../../../logic/prayers/resolvePrayer';
import {RITES} from '../../../logic/prayers/rites';

function isGendered(section) {
  const texts = section.texts ?? [section.text ?? ''];
  return Boolean(section.gender) || texts.some(text => text.includes('{'));
}

function isInsertedOn(section, insertId) {
  return (
    section.when.flat().includes(insertId) &&
    matchesConditions(section, [insertId, ...FOOD_IDS])
  );
}

/** Returns the named inserts of `sections` as `{name, insertIds}`, in order. */
function getNamedInserts(sections) {
  const names = new Set(sections.flatMap(section => section.insertName ?? []));
  return [...names].map(name => ({
    name,
    insertIds: DATE_CONDITION_IDS.filter(insertId =>
      sections.some(
        section =>
          section.insertName === name && isInsertedOn(section, insertId),
      ),
    ),
  }));
}

/** Returns what the lists need to know of a compiled `prayer`, without text. */
export function createCatalogEntry(prayer) {
  const ownRites = RITES.filter(rite => !prayer.riteFallbacks[rite]);
  return {
    title: prayer.title,
    season: prayer.season ?? null,
    hasRiteVariants: prayer.sections.some(
      section => section.rites.length < ownRites.length,
    ),
    genderedRites: RITES.filter(rite =>
      getRiteSections(prayer, rite).some(isGendered),
    ),
    insertsByRite: Object.fromEntries(
      RITES.map(rite => [rite, getNamedInserts(getRiteSections(prayer, rite))]),
    ),
  };
}

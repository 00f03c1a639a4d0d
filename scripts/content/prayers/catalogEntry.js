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

/** Returns `{[conditionId]: insertNames}` for the named inserts of `sections`. */
function getInsertNames(sections) {
  const entries = DATE_CONDITION_IDS.map(conditionId => {
    const names = sections
      .filter(section => section.insertName)
      .filter(section => section.when.flat().includes(conditionId))
      .filter(section => matchesConditions(section, [conditionId, ...FOOD_IDS]))
      .map(section => section.insertName);
    return [conditionId, [...new Set(names)]];
  });
  return Object.fromEntries(entries.filter(([, names]) => names.length > 0));
}

/** Returns what the lists need to know of a compiled `prayer`, without text. */
export function createCatalogEntry(prayer) {
  const hasNamedInserts = prayer.sections.some(section => section.insertName);
  return {
    title: prayer.title,
    season: prayer.season ?? null,
    hasRiteVariants: prayer.sections.some(
      section => section.rites.length < RITES.length,
    ),
    genderedRites: RITES.filter(rite =>
      getRiteSections(prayer, rite).some(isGendered),
    ),
    insertNamesByRite: hasNamedInserts
      ? Object.fromEntries(
          RITES.map(rite => [
            rite,
            getInsertNames(getRiteSections(prayer, rite)),
          ]),
        )
      : {},
  };
}

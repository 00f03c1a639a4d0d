import {
  DATE_CONDITION_IDS,
  FOOD_IDS,
  ISRAEL_CONDITION_BY_FOOD,
  filterDateConditions,
  getTiming,
} from './conditions';
import {getTonightNumber} from './prayerSeasons';
import {getRiteSections} from './resolvePrayer';

function getConditionIds(sections) {
  return sections.flatMap(({when, unless}) => [...when.flat(), ...unless]);
}

/**
 * Returns the choices that change the compiled `prayer` in `rite`: date
 * `insertIds`, `foodIds`, and the `israelFoodIds` whose origin matters.
 */
export function getAvailableChoices(prayer, rite) {
  const conditionIds = getConditionIds(getRiteSections(prayer, rite));
  return {
    insertIds: filterDateConditions(conditionIds),
    foodIds: FOOD_IDS.filter(foodId => conditionIds.includes(foodId)),
    israelFoodIds: FOOD_IDS.filter(foodId =>
      conditionIds.includes(ISRAEL_CONDITION_BY_FOOD[foodId]),
    ),
  };
}

/**
 * Returns `{conditionIds, eveningConditionIds}` for `resolvePrayer`. An entry
 * of `insertOverrides` switches an insert on or off, before and after sunset.
 */
export function getReadingConditions(calendarDay, choices = {}) {
  const {insertOverrides = {}, foodIds = [], israelFoodIds = []} = choices;
  const chosenIds = [
    ...(choices.nightNumber === 1 ? ['firstNight'] : []),
    ...foodIds,
    ...foodIds
      .filter(foodId => israelFoodIds.includes(foodId))
      .map(foodId => ISRAEL_CONDITION_BY_FOOD[foodId]),
  ];
  const applyChoices = insertIds => [
    ...DATE_CONDITION_IDS.filter(
      id => insertOverrides[id] ?? insertIds.includes(id),
    ),
    ...chosenIds,
  ];
  const {insertIds, eveningInsertIds} = calendarDay;
  return {
    conditionIds: applyChoices(insertIds),
    eveningConditionIds: applyChoices(eveningInsertIds ?? insertIds),
  };
}

/** Returns `{id, timing}` for each of `insertIds` that `conditions` has. */
export function getActiveInserts(insertIds, conditions) {
  return insertIds.flatMap(id => {
    const isDaytime = conditions.conditionIds.includes(id);
    const isEvening = conditions.eveningConditionIds.includes(id);
    return isDaytime || isEvening
      ? [{id, timing: getTiming(isDaytime, isEvening)}]
      : [];
  });
}

/** Returns a key that is equal for two days on which `prayer` reads the same. */
export function getDayKey(prayer, calendarDay) {
  const insertIds = filterDateConditions(getConditionIds(prayer.sections));
  return JSON.stringify([
    getActiveInserts(insertIds, getReadingConditions(calendarDay)),
    calendarDay.seasonIds.includes(prayer.season),
    getTonightNumber(prayer.season, calendarDay),
    prayer.season === 'omer' && calendarDay.omerDaytimeNumber,
  ]);
}

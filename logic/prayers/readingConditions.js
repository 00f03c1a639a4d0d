import {
  DATE_CONDITION_IDS,
  FOOD_IDS,
  ISRAEL_CONDITION_BY_FOOD,
  filterDateConditions,
} from './conditions';
import {getRiteSections} from './resolvePrayer';

/**
 * Returns the choices that change the compiled `prayer` in `rite`: date
 * `insertIds`, `foodIds`, and the `israelFoodIds` whose origin matters.
 */
export function getAvailableChoices(prayer, rite) {
  const conditionIds = getRiteSections(prayer, rite).flatMap(section => [
    ...section.when.flat(),
    ...section.unless,
  ]);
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

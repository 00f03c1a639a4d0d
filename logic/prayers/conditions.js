/** Conditions that the calendar decides, in display order. */
export const DATE_CONDITION_IDS = [
  'shabbat',
  'roshChodesh',
  'roshHashanah',
  'pesach',
  'cholHamoedPesach',
  'shavuot',
  'sukkot',
  'cholHamoedSukkot',
  'sheminiAtzeret',
  'chanukah',
  'purim14',
  'purim15',
];

/** The condition that holds when a chosen food is produce of Israel. */
export const ISRAEL_CONDITION_BY_FOOD = {
  grain: 'israelGrain',
  wine: 'israelWine',
  fruit: 'israelFruit',
};

export const FOOD_IDS = Object.keys(ISRAEL_CONDITION_BY_FOOD);

export const CONDITION_IDS = [
  ...DATE_CONDITION_IDS,
  'firstNight',
  ...FOOD_IDS,
  ...Object.values(ISRAEL_CONDITION_BY_FOOD),
];

/** Returns whether `conditionIds` satisfy a compiled section's conditions. */
export function matchesConditions({when, unless}, conditionIds) {
  const isActive = conditionId => conditionIds.includes(conditionId);
  return when.every(ids => ids.some(isActive)) && !unless.some(isActive);
}

/** Returns the date conditions among `conditionIds`, once each, in order. */
export function filterDateConditions(conditionIds) {
  return DATE_CONDITION_IDS.filter(id => conditionIds.includes(id));
}

/** Returns untilSunset or fromSunset if only one date matches, else null. */
export function getTiming(isDaytimeMatch, isEveningMatch) {
  if (isDaytimeMatch === isEveningMatch) {
    return null;
  }
  return isDaytimeMatch ? 'untilSunset' : 'fromSunset';
}

import {PRAYER_IDS} from './prayerCatalog';
import {isInSeason, isOutOfSeason} from './prayerSeasons';

// The list is an array of items, whose index is their position:
// `{id, kind: 'prayer', prayerId, hidden}` or `{id, kind: 'divider'}`.

export const MAX_DIVIDER_COUNT = 5;

export function isDivider(item) {
  return item.kind === 'divider';
}

export function countDividers(items) {
  return items.filter(isDivider).length;
}

function createPrayerItem(prayerId) {
  return {id: prayerId, kind: 'prayer', prayerId, hidden: false};
}

/**
 * Returns `storedItems` in their order with exactly the prayers of this
 * version: repeated and unknown ones are dropped, and new ones join at the end.
 */
export function reconcileItems(storedItems) {
  const uniqueItems = storedItems.filter(
    (item, index) => storedItems.findIndex(({id}) => id === item.id) === index,
  );
  const dividers = uniqueItems.filter(isDivider).slice(0, MAX_DIVIDER_COUNT);
  const keptItems = uniqueItems.filter(item =>
    isDivider(item)
      ? dividers.includes(item)
      : PRAYER_IDS.includes(item.prayerId),
  );
  const newPrayerIds = PRAYER_IDS.filter(
    prayerId => !keptItems.some(item => item.prayerId === prayerId),
  );
  return [...keptItems, ...newPrayerIds.map(createPrayerItem)];
}

function insertItem(items, item, index) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Moves an item; an index outside `items` leaves them unchanged. */
export function moveItem(items, fromIndex, toIndex) {
  if (!items[fromIndex] || !items[toIndex]) {
    return items;
  }
  const otherItems = items.filter((item, index) => index !== fromIndex);
  return insertItem(otherItems, items[fromIndex], toIndex);
}

/** Inserts a divider at `index`, unless `items` has the maximum already. */
export function insertDivider(items, index) {
  if (countDividers(items) >= MAX_DIVIDER_COUNT) {
    return items;
  }
  const unusedId = Array.from(
    {length: MAX_DIVIDER_COUNT},
    (_, dividerIndex) => `divider${dividerIndex + 1}`,
  ).find(id => !items.some(item => item.id === id));
  return insertItem(items, {id: unusedId, kind: 'divider'}, index);
}

export function deleteDivider(items, dividerId) {
  return items.filter(item => !(isDivider(item) && item.id === dividerId));
}

/**
 * Sorts the prayers of `items` into `groups`, the non-empty runs of listed ids
 * between dividers, and the unlisted `hiddenIds` and `outOfSeasonIds`.
 */
export function arrangePrayerList(items, {calendarDay, seasonalMode}) {
  const groups = [[]];
  const hiddenIds = [];
  const outOfSeasonIds = [];
  for (const item of items) {
    const {prayerId} = item;
    if (isDivider(item)) {
      groups.push([]);
    } else if (item.hidden) {
      hiddenIds.push(prayerId);
    } else if (
      seasonalMode === 'auto' &&
      isOutOfSeason(prayerId, calendarDay)
    ) {
      outOfSeasonIds.push(prayerId);
    } else {
      groups[groups.length - 1].push(prayerId);
    }
  }
  return {
    groups: groups.filter(group => group.length > 0),
    hiddenIds,
    outOfSeasonIds,
  };
}

/**
 * Returns the index nearest to `preferredIndex` at which a new divider separates
 * two listed prayers, or `preferredIndex` if there is no such index.
 * `listOptions` are the options of arrangePrayerList.
 */
export function findDividerIndex(items, preferredIndex, listOptions) {
  const countGroups = list =>
    arrangePrayerList(list, listOptions).groups.length;
  const getDistance = index => Math.abs(index - preferredIndex);
  const groupCount = countGroups(items);
  const [nearestIndex] = [...items.keys()]
    .filter(index => countGroups(insertDivider(items, index)) > groupCount)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestIndex ?? preferredIndex;
}

/** Returns the ids of the prayers in season that are not hidden, in order. */
export function getSeasonalPrayerIds(items, calendarDay) {
  return items
    .filter(item => !isDivider(item) && !item.hidden)
    .map(item => item.prayerId)
    .filter(prayerId => isInSeason(prayerId, calendarDay));
}

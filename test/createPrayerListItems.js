/** Returns stored list items for `ids`; an id like divider1 gives a divider. */
export function createPrayerListItems(ids, hiddenIds = []) {
  return ids.map(id =>
    id.startsWith('divider')
      ? {id, kind: 'divider'}
      : {id, kind: 'prayer', prayerId: id, hidden: hiddenIds.includes(id)},
  );
}

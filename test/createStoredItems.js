/** Returns the storage items that hold `state`; missing fields get defaults. */
export function createStoredItems(state, version = 1) {
  return {
    'kinor.state.0': JSON.stringify({
      sequenceNumber: 0,
      state: {...state, _persist: {version}},
    }),
  };
}

export function createFavorites(chapterNumbers) {
  return chapterNumbers.map(chapter => ({
    chapter,
    addedAt: '2027-01-01T08:00:00.000Z',
  }));
}

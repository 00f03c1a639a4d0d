/** In-memory storage. Each method is a Jest mock, so a test can make it fail. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const getItem = jest.fn(async key => items.get(key) ?? null);

  return {
    items,
    getItem,
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
    delayNextRead(delayMs) {
      getItem.mockImplementationOnce(
        key =>
          new Promise(resolve =>
            setTimeout(resolve, delayMs, items.get(key) ?? null),
          ),
      );
    },
  };
}

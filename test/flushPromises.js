/** Resolves after all pending promise callbacks have run. Needs real timers. */
export function flushPromises() {
  return new Promise(setImmediate);
}

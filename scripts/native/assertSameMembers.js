import assert from 'node:assert/strict';

/** Throws unless `actual` and `expected` hold the same values, in any order. */
export function assertSameMembers(actual, expected, description) {
  const differences = [
    ...expected
      .filter(value => !actual.includes(value))
      .map(value => `missing ${value}`),
    ...actual
      .filter(value => !expected.includes(value))
      .map(value => `unexpected ${value}`),
  ];
  assert(differences.length === 0, `${description}: ${differences.join(', ')}`);
}

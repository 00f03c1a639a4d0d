import {pickRandomChapter} from '../../../logic/psalms/randomChapter';

test.each([
  [0, 23],
  [0.33, 23],
  [0.34, 91],
  [0.66, 91],
  [0.67, 121],
  [1 - Number.EPSILON, 121],
])('%f picks chapter %i of three', (randomNumber, expectedNumber) => {
  expect(pickRandomChapter([23, 91, 121], randomNumber)).toBe(expectedNumber);
});

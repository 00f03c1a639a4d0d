import fc from 'fast-check';
import {
  MAX_PORTION_RECORD_COUNT,
  progressSlice,
  setChaptersRead,
} from '../../../data/store/progressSlice';
import {getHebrewDate} from '../../../logic/calendar/hebrewDate';
import {findMissedPortion} from '../../../logic/progress/catchUp';
import {
  getCyclePortionKey,
  getPortion,
  getPortionProgress,
} from '../../../logic/progress/portionProgress';
import {getSuggestions} from '../../../logic/progress/suggestions';
import {
  MONTHLY_PORTIONS,
  WEEKLY_PORTIONS,
  getPortionChapterNumbers,
} from '../../../logic/psalms/readingPlans';
import {createCompletedRecord} from '../../../test/createCompletedRecord';
import {TODAY} from '../../../test/days';

const TODAYS_KEY = {plan: 'monthly', dayNumber: TODAY};

function createProgress(completedDayOffsets, overrides) {
  return {
    ...progressSlice.getInitialState(),
    portionRecords: completedDayOffsets.map(offset =>
      createCompletedRecord(TODAY + offset),
    ),
    ...overrides,
  };
}

describe('findMissedPortion', () => {
  test.each([
    ['yesterday', [-2], -1],
    ['the most recent of several missed days', [-5, -1], -2],
    ['a missed day after today is completed', [-2, 0], -1],
    ['a missed day a week after the last completed one', [-7], -1],
  ])('offers %s', (_, completedDayOffsets, expectedOffset) => {
    expect(
      findMissedPortion(createProgress(completedDayOffsets), TODAYS_KEY),
    ).toEqual({plan: 'monthly', dayNumber: TODAY + expectedOffset});
  });

  test.each([
    ['a new user', []],
    ['a user whose first portion is today', [0]],
    ['a user who missed no day', [-2, -1]],
    ['a user who completed nothing in the past week', [-8]],
    ['a user who only marked days ahead', [2]],
  ])('offers nothing to %s', (_, completedDayOffsets) => {
    expect(
      findMissedPortion(createProgress(completedDayOffsets), TODAYS_KEY),
    ).toBeNull();
  });

  test('does not offer a day that was completed in the other plan', () => {
    const progress = createProgress([-2]);
    progress.portionRecords.push(createCompletedRecord(TODAY - 1, 'weekly'));

    expect(findMissedPortion(progress, TODAYS_KEY)).toBeNull();
  });

  test('offers no day older than a dismissed one', () => {
    expect(
      findMissedPortion(
        createProgress([-4], {dismissedCatchUpDayNumber: TODAY - 1}),
        TODAYS_KEY,
      ),
    ).toBeNull();
  });
});

test('a missed portion that was started is suggested once', () => {
  const missedPortionKey = {plan: 'monthly', dayNumber: TODAY - 1};
  const progress = createProgress([-2]);
  progress.portionRecords.push({
    ...missedPortionKey,
    readChapterNumbers: [18],
    position: {chapterNumber: 19, verseNumber: 1},
  });

  expect(getSuggestions(progress, TODAYS_KEY)).toEqual({
    missedPortionKey,
    interruptedRecord: null,
  });
});

test('a started portion with no position resumes at its first unread chapter', () => {
  const record = {...TODAYS_KEY, readChapterNumbers: [23, 25], position: null};

  expect(getPortionProgress([record], TODAYS_KEY).resumePosition).toEqual({
    chapterNumber: 24,
  });
});

test.each([
  ['weekly', WEEKLY_PORTIONS],
  ['monthly', MONTHLY_PORTIONS],
])(
  'on any date, each %s portion maps to a day that reads its chapters',
  (plan, portions) => {
    fc.assert(
      fc.property(
        fc.integer({min: TODAY, max: TODAY + 7300}),
        fc.nat(portions.length - 1),
        (dayNumber, index) => {
          const portionKey = getCyclePortionKey(
            plan,
            index,
            getHebrewDate(dayNumber),
          );

          expect(getPortionChapterNumbers(getPortion(portionKey))).toEqual(
            expect.arrayContaining(getPortionChapterNumbers(portions[index])),
          );
        },
      ),
      {seed: 1},
    );
  },
);

test('a year of daily reading keeps only the most recent records', () => {
  const actions = Array.from({length: 365}, (_, offset) =>
    setChaptersRead({
      portionKey: {plan: 'monthly', dayNumber: TODAY + offset},
      chapterNumbers: [1],
      isRead: true,
    }),
  );

  const {portionRecords} = actions.reduce(progressSlice.reducer, undefined);

  expect(portionRecords).toHaveLength(MAX_PORTION_RECORD_COUNT);
  expect(portionRecords.at(-1).dayNumber).toBe(TODAY + 364);
});

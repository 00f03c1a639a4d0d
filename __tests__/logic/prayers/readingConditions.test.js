import {
  getAvailableChoices,
  getReadingConditions,
} from '../../../logic/prayers/readingConditions';
import {compileSamplePrayer} from '../../../test/compileSamplePrayer';

const WEEKDAY = {insertIds: [], eveningInsertIds: null};
const FRIDAY_EVENING = {insertIds: [], eveningInsertIds: ['shabbat']};

test('keeps the date that begins at sunset apart from today', () => {
  expect(getReadingConditions(FRIDAY_EVENING)).toEqual({
    conditionIds: [],
    eveningConditionIds: ['shabbat'],
  });
});

test.each([
  [true, ['shabbat']],
  [false, []],
])(
  'an override of %s holds before and after sunset',
  (shabbat, expectedIds) => {
    expect(
      getReadingConditions(FRIDAY_EVENING, {insertOverrides: {shabbat}}),
    ).toEqual({
      conditionIds: expectedIds,
      eveningConditionIds: expectedIds,
    });
  },
);

test.each([
  [1, ['firstNight']],
  [2, []],
])('night %i has the conditions %j', (nightNumber, expectedIds) => {
  expect(getReadingConditions(WEEKDAY, {nightNumber}).conditionIds).toEqual(
    expectedIds,
  );
});

test('produce of Israel counts only for a chosen food', () => {
  const {conditionIds} = getReadingConditions(WEEKDAY, {
    foodIds: ['grain', 'wine'],
    israelFoodIds: ['wine', 'fruit'],
  });

  expect(conditionIds).toEqual(['grain', 'wine', 'israelWine']);
});

test('offers only the choices that change the text of the rite', () => {
  const prayer = compileSamplePrayer([
    {id: 'wine', when: ['wine'], unless: ['israelWine'], text: 'יַיִן'},
    {id: 'grain', when: ['grain'], unless: ['shabbat'], text: 'מָזוֹן'},
    {id: 'insert', rites: ['mizrach'], when: ['roshChodesh'], text: 'יוֹם'},
  ]);

  expect(getAvailableChoices(prayer, 'baladi')).toEqual({
    insertIds: ['shabbat'],
    foodIds: ['grain', 'wine'],
    israelFoodIds: ['wine'],
  });
});

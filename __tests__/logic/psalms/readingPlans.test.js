import {getPortionSize} from '../../../logic/psalms/portionSize';
import {getDailyPortion} from '../../../logic/psalms/readingPlans';

test.each([
  ['weekly', 7],
  ['monthly', 29],
  ['monthly', 30],
])('a %s cycle of %i days covers all 2,527 verses', (plan, dayCount) => {
  const verseCounts = Array.from({length: dayCount}, (_, index) => {
    const calendarDay = {
      weekday: index + 1,
      hebrewDay: index + 1,
      monthLength: dayCount,
    };
    return getPortionSize(getDailyPortion(plan, calendarDay)).verseCount;
  });

  expect(verseCounts.reduce((sum, count) => sum + count)).toBe(2527);
});

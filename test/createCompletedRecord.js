import {getPortion} from '../logic/progress/portionProgress';
import {getPortionChapterNumbers} from '../logic/psalms/readingPlans';

export function createCompletedRecord(dayNumber, plan = 'monthly') {
  const readChapterNumbers = getPortionChapterNumbers(
    getPortion({plan, dayNumber}),
  );
  return {plan, dayNumber, readChapterNumbers, position: null};
}

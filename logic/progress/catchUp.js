import {DAYS_PER_WEEK} from '../calendar/civilDate';
import {getPortionProgress} from './portionProgress';

/**
 * Returns the key of the most recent portion that a regular reader missed, or
 * null. A day on which either plan was completed is not missed, and neither is
 * a day before the reader's first completed one.
 */
export function findMissedPortion(progress, {plan, dayNumber: today}) {
  const {portionRecords, dismissedCatchUpDayNumber} = progress;
  const completedDayNumbers = portionRecords
    .filter(record => record.dayNumber <= today)
    .filter(record => getPortionProgress([record], record).isComplete)
    .map(record => record.dayNumber);
  const isRegularReader = completedDayNumbers.some(
    dayNumber => dayNumber >= today - DAYS_PER_WEEK,
  );
  if (!isRegularReader) {
    return null;
  }

  const lowerBound = Math.max(
    today - DAYS_PER_WEEK,
    Math.min(...completedDayNumbers),
    dismissedCatchUpDayNumber,
  );
  for (let dayNumber = today - 1; dayNumber > lowerBound; dayNumber -= 1) {
    if (!completedDayNumbers.includes(dayNumber)) {
      return {plan, dayNumber};
    }
  }
  return null;
}

import {DAYS_PER_WEEK} from '../calendar/civilDate';
import {findMissedPortion} from './catchUp';
import {getPortionProgress, isSamePortion} from './portionProgress';

/**
 * Returns the portions that Home offers besides today's: a missed one, and the
 * record of one that was left part-way in the past week. Either can be null.
 */
export function getSuggestions(progress, todaysPortionKey) {
  const {portionRecords, dismissedCatchUpDayNumber} = progress;
  const missedPortionKey = findMissedPortion(progress, todaysPortionKey);
  const offeredKeys = [todaysPortionKey, missedPortionKey].filter(Boolean);
  const lowerBound = Math.max(
    todaysPortionKey.dayNumber - DAYS_PER_WEEK,
    dismissedCatchUpDayNumber,
  );
  const interruptedRecord = portionRecords.findLast(
    record =>
      record.position !== null &&
      record.dayNumber > lowerBound &&
      !offeredKeys.some(portionKey => isSamePortion(record, portionKey)) &&
      !getPortionProgress([record], record).isComplete,
  );
  return {missedPortionKey, interruptedRecord: interruptedRecord ?? null};
}

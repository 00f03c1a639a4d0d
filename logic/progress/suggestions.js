import {findMissedPortion} from './catchUp';
import {getPortionProgress, isSamePortion} from './portionProgress';

function isResumable(source, portionRecords, todaysPortionKey) {
  if (!source.plan) {
    return true;
  }
  return (
    !isSamePortion(source, todaysPortionKey) &&
    !getPortionProgress(portionRecords, source).isComplete
  );
}

/** Returns what Home offers besides today's portion; no reading appears twice. */
export function getSuggestions(progress, todaysPortionKey) {
  const {otherReading, portionRecords} = progress;
  const missedPortionKey = findMissedPortion(progress, todaysPortionKey);
  const isOtherReadingOffered =
    otherReading !== null &&
    isResumable(otherReading.source, portionRecords, todaysPortionKey) &&
    !(missedPortionKey && isSamePortion(otherReading.source, missedPortionKey));
  return {
    otherReading: isOtherReadingOffered ? otherReading : null,
    missedPortionKey,
  };
}

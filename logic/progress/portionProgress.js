import {getHebrewDate} from '../calendar/hebrewDate';
import {
  getDailyPortion,
  getPortionChapterNumbers,
} from '../psalms/readingPlans';

// A portion key, `{plan, dayNumber}`, names one plan's portion on one date. The
// next cycle has other dates, so it starts with no progress.

export function isSamePortion(firstKey, secondKey) {
  return (
    firstKey.plan === secondKey.plan &&
    firstKey.dayNumber === secondKey.dayNumber
  );
}

export function getPortion({plan, dayNumber}) {
  return getDailyPortion(plan, getHebrewDate(dayNumber));
}

/** Returns the record of `portionKey`, or an empty one. */
export function getPortionRecord(portionRecords, {plan, dayNumber}) {
  const emptyRecord = {plan, dayNumber, readChapterNumbers: [], position: null};
  return (
    portionRecords.find(record => isSamePortion(record, emptyRecord)) ??
    emptyRecord
  );
}

function getResumePosition(record, [firstUnreadChapterNumber]) {
  const isPartlyRead =
    record.readChapterNumbers.length > 0 && firstUnreadChapterNumber;
  return (
    record.position ??
    (isPartlyRead ? {chapterNumber: firstUnreadChapterNumber} : null)
  );
}

/** `resumePosition` is null if the portion should open at its start. */
export function getPortionProgress(portionRecords, portionKey) {
  const record = getPortionRecord(portionRecords, portionKey);
  const chapterNumbers = getPortionChapterNumbers(getPortion(portionKey));
  const unreadChapterNumbers = chapterNumbers.filter(
    chapterNumber => !record.readChapterNumbers.includes(chapterNumber),
  );
  return {
    chapterCount: chapterNumbers.length,
    readCount: chapterNumbers.length - unreadChapterNumbers.length,
    unreadChapterNumbers,
    isComplete: unreadChapterNumbers.length === 0,
    resumePosition: getResumePosition(record, unreadChapterNumbers),
  };
}

/**
 * Returns the key of the plan's portion at `portionIndex` in the current week
 * or month. In a 29-day month, the 30th portion belongs to day 29.
 */
export function getCyclePortionKey(plan, portionIndex, calendarDay) {
  const {dayNumber, weekday, hebrewDay, monthLength} = calendarDay;
  const dayOffset =
    plan === 'weekly'
      ? portionIndex + 1 - weekday
      : Math.min(portionIndex + 1, monthLength) - hebrewDay;
  return {plan, dayNumber: dayNumber + dayOffset};
}

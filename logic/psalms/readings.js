import {formatWeekday} from '../calendar/dateLabels';
import {getHebrewDate} from '../calendar/hebrewDate';
import {getPortion} from '../progress/portionProgress';
import {formatMonthDay} from './psalmLabels';
import {CHAPTER_COUNT, getPortionChapterNumbers} from './readingPlans';

/** Returns the day of a portion as its plan names it: יום שני, יום ד׳ לחודש. */
function formatPortionDay({plan, dayNumber}) {
  const {weekday, hebrewDay} = getHebrewDate(dayNumber);
  return plan === 'weekly' ? formatWeekday(weekday) : formatMonthDay(hebrewDay);
}

/**
 * Describes what the Reader pages through: a plan's portion (`plan` and
 * `dayNumber`), a list (`chapterNumbers` and `title`) or the whole book.
 * Passing the returned `source` back gives the same reading.
 */
export function createReading({plan, dayNumber, chapterNumbers, title}) {
  if (plan) {
    const portionKey = {plan, dayNumber};
    const portion = getPortion(portionKey);
    return {
      source: portionKey,
      portionKey,
      title: formatPortionDay(portionKey),
      chapterNumbers: getPortionChapterNumbers(portion),
      firstVerse: portion.firstVerse,
      lastVerse: portion.lastVerse,
    };
  }
  if (chapterNumbers) {
    return {source: {chapterNumbers, title}, title, chapterNumbers};
  }
  return {
    source: {},
    isWholeBook: true,
    chapterNumbers: getPortionChapterNumbers({
      firstChapter: 1,
      lastChapter: CHAPTER_COUNT,
    }),
  };
}

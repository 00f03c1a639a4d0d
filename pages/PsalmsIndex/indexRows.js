import {formatWeekday} from '../../logic/calendar/dateLabels';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {translate} from '../../logic/localization/localization';
import {getCyclePortionKey} from '../../logic/progress/portionProgress';
import {
  formatMonthDay,
  formatPortionTitle,
} from '../../logic/psalms/psalmLabels';
import {
  BOOK_PORTIONS,
  CHAPTER_COUNT,
  MONTHLY_PORTIONS,
  PLANS,
  WEEKLY_PORTIONS,
  getPortionChapterNumbers,
} from '../../logic/psalms/readingPlans';

export const DIVISIONS = ['weekly', 'monthly', 'books', 'continuous'];

const CONTINUOUS_GROUP_SIZE = 10;
const TITLED_DIVISIONS = {
  weekly: {portions: WEEKLY_PORTIONS, formatTitle: formatWeekday},
  monthly: {portions: MONTHLY_PORTIONS, formatTitle: formatMonthDay},
  books: {
    portions: BOOK_PORTIONS,
    formatTitle: number => translate(`psalms.books.${number}`),
  },
};

/** The continuous list has no headers; its groups are only stops on the rail. */
function createContinuousGroups() {
  return Array.from(
    {length: CHAPTER_COUNT / CONTINUOUS_GROUP_SIZE},
    (_, index) => {
      const firstChapter = index * CONTINUOUS_GROUP_SIZE + 1;
      const portion = {
        firstChapter,
        lastChapter: firstChapter + CONTINUOUS_GROUP_SIZE - 1,
      };
      return {
        portion,
        title: formatPortionTitle(portion),
        railLabel: formatHebrewNumeral(firstChapter),
        hasHeader: false,
      };
    },
  );
}

export function createIndexGroups(division, calendarDay) {
  if (division === 'continuous') {
    return createContinuousGroups();
  }
  const {portions, formatTitle} = TITLED_DIVISIONS[division];
  return portions.map((portion, index) => {
    const portionKey = PLANS.includes(division)
      ? getCyclePortionKey(division, index, calendarDay)
      : null;
    return {
      portion,
      portionKey,
      title: formatTitle(index + 1),
      railLabel: formatHebrewNumeral(index + 1),
      hasHeader: true,
      isToday: portionKey?.dayNumber === calendarDay.dayNumber,
    };
  });
}

export function createIndexRows(groups) {
  const rows = groups.flatMap((group, groupIndex) => {
    const headerRow = {
      key: `group.${groupIndex}`,
      type: 'header',
      group,
      groupIndex,
    };
    const chapterRows = getPortionChapterNumbers(group.portion).map(
      chapterNumber => ({
        key: `chapter.${groupIndex}.${chapterNumber}`,
        type: 'chapter',
        group,
        groupIndex,
        chapterNumber,
      }),
    );
    return group.hasHeader ? [headerRow, ...chapterRows] : chapterRows;
  });
  return rows.map((row, index) => ({
    ...row,
    isFirst: rows[index - 1]?.type !== 'chapter',
    isLast: rows[index + 1]?.type !== 'chapter',
  }));
}

import {isLeapYear, months} from '@hebcal/hdate';
import {formatPunctuatedNumeral} from '../hebrew/numerals';
import {translate} from '../localization/localization';
import {getLocalInstant} from './civilDate';
import {getHebrewDate} from './hebrewDate';
import {getOccasionIds} from './occasions';

/** Returns the name of the month of a Hebrew date: כסלו, אדר א׳. */
function formatHebrewMonth({hebrewYear, hebrewMonth}) {
  const isFirstAdar = hebrewMonth === months.ADAR_I && isLeapYear(hebrewYear);
  return translate(
    isFirstAdar ? 'calendar.firstAdar' : `calendar.hebrewMonths.${hebrewMonth}`,
  );
}

/** Returns a Hebrew date without its year: ח׳ באייר. */
export function formatHebrewDayAndMonth(date) {
  return translate('calendar.dayAndMonth', {
    day: formatPunctuatedNumeral(date.hebrewDay),
    month: formatHebrewMonth(date),
  });
}

/** Returns a full Hebrew date: ל׳ בכסלו תשפ״ז. */
export function formatHebrewDate(date) {
  const year = formatPunctuatedNumeral(date.hebrewYear);
  return `${formatHebrewDayAndMonth(date)} ${year}`;
}

/** Returns the name of `weekday`, where Sunday is 1: יום חמישי, שבת. */
export function formatWeekday(weekday) {
  return translate(`calendar.weekdays.${weekday}`);
}

/** Returns a civil date without its year: 10 בדצמבר. */
export function formatCivilDayAndMonth(dayNumber) {
  const date = getLocalInstant(dayNumber);
  return translate('calendar.dayAndMonth', {
    day: date.getDate(),
    month: translate(`calendar.civilMonths.${date.getMonth() + 1}`),
  });
}

/** Returns a full civil date: 10 בדצמבר 2026. */
export function formatCivilDate(dayNumber) {
  const year = getLocalInstant(dayNumber).getFullYear();
  return `${formatCivilDayAndMonth(dayNumber)} ${year}`;
}

function formatOccasion(occasionId, {dayNumber, hebrewDay, isIsrael}) {
  if (occasionId === 'roshChodesh') {
    // The day after either day of Rosh Chodesh is in the new month.
    const month = formatHebrewMonth(getHebrewDate(dayNumber + 1));
    return translate('calendar.roshChodesh', {month});
  }
  if (occasionId === 'sheminiAtzeret' && isIsrael) {
    return translate('calendar.sheminiAtzeretAndSimchatTorah');
  }
  if (occasionId === 'sheminiAtzeret' && hebrewDay === 23) {
    return translate('calendar.simchatTorah');
  }
  return translate(`calendar.occasions.${occasionId}`);
}

/** Returns the names of the day's occasions: ['ראש חודש טבת', 'חנוכה']. */
export function getOccasionLabels(calendarDay) {
  return getOccasionIds(calendarDay).map(id => formatOccasion(id, calendarDay));
}

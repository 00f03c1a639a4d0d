import {getHebrewDayNumber} from '../calendar/calendarDay';
import {
  getCivilDayNumber,
  getLocalInstant,
  getWeekday,
  HOUR_MS,
  SUNDAY,
} from '../calendar/civilDate';
import {getHebrewDate} from '../calendar/hebrewDate';
import {parseClockTime} from '../calendar/clockTime';
import {hasEnabledReminder} from './reminderSettings';
import {findSilenceWindow, getSilenceWindows} from './silence';

const OCCURRENCE_COUNT = 30;
// Android delivers an inexact alarm up to an hour late.
const INEXACT_ALARM_DELAY_MS = HOUR_MS;

/**
 * Of the next 30 occurrences of the reminder time, returns those for which a
 * reminder is enabled. `silenceWindow` is null unless the occurrence is skipped.
 */
export function listOccurrences({
  now,
  timeZone,
  city,
  reminderSettings,
  hasExactAlarms = true,
}) {
  if (!hasEnabledReminder(reminderSettings)) {
    return [];
  }
  const {dailyOn, monthStartOn, sundayOn, time} = reminderSettings;
  const {hour, minute} = parseClockTime(time);
  const today = getCivilDayNumber(now);
  const firstDayNumber =
    getLocalInstant(today, hour, minute) > now ? today : today + 1;
  const windows = getSilenceWindows(
    firstDayNumber,
    firstDayNumber + OCCURRENCE_COUNT - 1,
    {timeZone, city},
  );
  const maxDelayMs = hasExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS;

  // Starts a day early, because a month start is relative to the previous day.
  const days = Array.from({length: OCCURRENCE_COUNT + 1}, (_, index) => {
    const civilDayNumber = firstDayNumber - 1 + index;
    const date = getLocalInstant(civilDayNumber, hour, minute);
    const hebrewDate = getHebrewDate(getHebrewDayNumber(date, city));
    return {civilDayNumber, date, hebrewDate};
  });

  return days
    .slice(1)
    .map((day, previousIndex) => ({
      ...day,
      isDaily: dailyOn,
      isMonthStart:
        monthStartOn &&
        day.hebrewDate.hebrewMonth !==
          days[previousIndex].hebrewDate.hebrewMonth,
      isSunday: sundayOn && getWeekday(day.civilDayNumber) === SUNDAY,
      silenceWindow: findSilenceWindow(windows, day.date, maxDelayMs),
    }))
    .filter(day => day.isDaily || day.isMonthStart || day.isSunday);
}

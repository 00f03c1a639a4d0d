import {getCalendarDay} from '../logic/calendar/calendarDay';

/**
 * Sets the device's zone to `timeZone` and returns the calendar day at `time`,
 * an ISO string that is local to that zone unless it has an offset.
 */
export function getCalendarDayAt(
  time,
  {timeZone = 'Asia/Jerusalem', city = null} = {},
) {
  global.setTimeZone(timeZone);
  return getCalendarDay({now: new Date(time), timeZone, city});
}

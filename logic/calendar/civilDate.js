import {abs2greg, greg2abs} from '@hebcal/hdate';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const SUNDAY = 1;
export const SATURDAY = 7;

/** Returns the Rata Die number of the device's civil date at `instant`. */
export function getCivilDayNumber(instant) {
  return greg2abs(instant);
}

/** Returns the weekday of `dayNumber`; Sunday is 1. */
export function getWeekday(dayNumber) {
  return (dayNumber % DAYS_PER_WEEK) + 1;
}

/** Returns the instant of a device wall-clock time on the day `dayNumber`. */
export function getLocalInstant(dayNumber, hour = 12, minute = 0) {
  const instant = abs2greg(dayNumber);
  instant.setHours(hour, minute);
  return instant;
}

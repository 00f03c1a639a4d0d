import {abs2hebrew, daysInMonth} from '@hebcal/hdate';
import {getWeekday} from './civilDate';

/** Returns the Hebrew date whose daytime is the Rata Die day `dayNumber`. */
export function getHebrewDate(dayNumber) {
  const {yy, mm, dd} = abs2hebrew(dayNumber);
  return {
    hebrewYear: yy,
    hebrewMonth: mm,
    hebrewDay: dd,
    weekday: getWeekday(dayNumber),
    monthLength: daysInMonth(mm, yy),
    dayNumber,
  };
}

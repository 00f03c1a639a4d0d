import {hebrew2abs, months} from '@hebcal/hdate';
import {getWeekday, SATURDAY} from './civilDate';
import {getHebrewDate} from './hebrewDate';

const {NISAN, KISLEV} = months;

function getLeavenSearchDayNumber(hebrewYear) {
  const pesachEve = hebrew2abs(hebrewYear, NISAN, 14);
  return getWeekday(pesachEve) === SATURDAY ? pesachEve - 1 : pesachEve;
}

const SEASONS = {
  trees: {getFirstDayNumber: year => hebrew2abs(year, NISAN, 1), dayCount: 30},
  chanukah: {
    getFirstDayNumber: year => hebrew2abs(year, KISLEV, 25),
    dayCount: 8,
  },
  leaven: {getFirstDayNumber: getLeavenSearchDayNumber, dayCount: 1},
  omer: {getFirstDayNumber: year => hebrew2abs(year, NISAN, 16), dayCount: 49},
};

export const SEASON_IDS = Object.keys(SEASONS);

export function getSeasonDayCount(seasonId) {
  return SEASONS[seasonId].dayCount;
}

/** Returns the 1-based position of `date` in a season, or null outside it. */
export function getSeasonOrdinal(seasonId, date) {
  const {getFirstDayNumber, dayCount} = SEASONS[seasonId];
  const ordinal = date.dayNumber - getFirstDayNumber(date.hebrewYear) + 1;
  return ordinal >= 1 && ordinal <= dayCount ? ordinal : null;
}

/** Returns the Hebrew date of the season's next first night, from tonight. */
export function getNextSeasonStart(seasonId, {nightDate}) {
  const {getFirstDayNumber} = SEASONS[seasonId];
  const dayNumber = getFirstDayNumber(nightDate.hebrewYear);
  return getHebrewDate(
    dayNumber >= nightDate.dayNumber
      ? dayNumber
      : getFirstDayNumber(nightDate.hebrewYear + 1),
  );
}

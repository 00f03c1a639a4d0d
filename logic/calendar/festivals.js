import {months, monthsInYear} from '@hebcal/hdate';
import {SATURDAY} from './civilDate';
import {getSeasonOrdinal} from './seasons';

const {NISAN, SIVAN, TISHREI} = months;

// The days on which work is forbidden.
const FESTIVALS = [
  {id: 'pesach', month: NISAN, days: [15, 21], diasporaDays: [16, 22]},
  {id: 'shavuot', month: SIVAN, days: [6], diasporaDays: [7]},
  {id: 'roshHashanah', month: TISHREI, days: [1, 2], diasporaDays: []},
  {id: 'yomKippur', month: TISHREI, days: [10], diasporaDays: []},
  {id: 'sukkot', month: TISHREI, days: [15], diasporaDays: [16]},
  {id: 'sheminiAtzeret', month: TISHREI, days: [22], diasporaDays: [23]},
];

/** Returns the id of the festival that forbids work on the date, or null. */
export function getFestivalId({hebrewMonth, hebrewDay}, isIsrael) {
  const festival = FESTIVALS.find(
    ({month, days, diasporaDays}) =>
      month === hebrewMonth &&
      (days.includes(hebrewDay) ||
        (!isIsrael && diasporaDays.includes(hebrewDay))),
  );
  return festival?.id ?? null;
}

/** Returns the month of Purim: Adar, or Adar II in a leap year. */
export function getPurimMonth(hebrewYear) {
  return monthsInYear(hebrewYear);
}

/** Returns the ids of the prayer inserts of `date`, in alphabetical order. */
export function getInsertIds(date, {isIsrael, isWalled}) {
  const {hebrewYear, hebrewMonth, hebrewDay, weekday} = date;
  const festivalId = getFestivalId(date, isIsrael);
  const isCholHamoed = festivalId === null && hebrewDay > 15 && hebrewDay < 22;
  const isPurimMonth = hebrewMonth === getPurimMonth(hebrewYear);
  const conditions = {
    chanukah: getSeasonOrdinal('chanukah', date) !== null,
    cholHamoedPesach: isCholHamoed && hebrewMonth === NISAN,
    cholHamoedSukkot: isCholHamoed && hebrewMonth === TISHREI,
    pesach: festivalId === 'pesach',
    purim14: isPurimMonth && hebrewDay === 14 && !isWalled,
    purim15: isPurimMonth && hebrewDay === 15 && isWalled,
    roshChodesh:
      hebrewDay === 30 || (hebrewDay === 1 && hebrewMonth !== TISHREI),
    roshHashanah: festivalId === 'roshHashanah',
    shabbat: weekday === SATURDAY,
    shavuot: festivalId === 'shavuot',
    sheminiAtzeret: festivalId === 'sheminiAtzeret',
    sukkot: festivalId === 'sukkot',
  };
  return Object.keys(conditions).filter(insertId => conditions[insertId]);
}

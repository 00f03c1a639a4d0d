import {hebrew2abs, months} from '@hebcal/hdate';
import {getWeekday, SATURDAY} from './civilDate';
import {getPurimMonth} from './festivals';

const {IYYAR, TAMUZ, AV, TISHREI, TEVET, SHVAT} = months;

// `shabbatOffset` is the number of days by which a fast moves off Shabbat.
function getOccasionsWithoutInsert(hebrewYear) {
  const purimMonth = getPurimMonth(hebrewYear);
  return [
    {id: 'gedaliahFast', month: TISHREI, day: 3, shabbatOffset: 1},
    {id: 'yomKippur', month: TISHREI, day: 10},
    {id: 'hoshanaRabbah', month: TISHREI, day: 21},
    {id: 'tevetFast', month: TEVET, day: 10},
    {id: 'tuBishvat', month: SHVAT, day: 15},
    {id: 'estherFast', month: purimMonth, day: 13, shabbatOffset: -2},
    {id: 'lagBaomer', month: IYYAR, day: 18},
    {id: 'tammuzFast', month: TAMUZ, day: 17, shabbatOffset: 1},
    {id: 'tishaBeav', month: AV, day: 9, shabbatOffset: 1},
  ];
}

function getObservedDayNumber(hebrewYear, {month, day, shabbatOffset = 0}) {
  const dayNumber = hebrew2abs(hebrewYear, month, day);
  return dayNumber + (getWeekday(dayNumber) === SATURDAY ? shabbatOffset : 0);
}

/** Returns the ids of a calendar day's special occasions, except Shabbat. */
export function getOccasionIds({hebrewYear, dayNumber, insertIds}) {
  const otherIds = getOccasionsWithoutInsert(hebrewYear)
    .filter(
      occasion => getObservedDayNumber(hebrewYear, occasion) === dayNumber,
    )
    .map(occasion => occasion.id);
  return [
    ...insertIds.filter(id => id === 'roshChodesh'),
    ...insertIds.filter(id => id !== 'roshChodesh' && id !== 'shabbat'),
    ...otherIds,
  ];
}

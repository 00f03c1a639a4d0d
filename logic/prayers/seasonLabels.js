import {DAYS_PER_WEEK} from '../calendar/civilDate';
import {formatCivilDate, formatHebrewDayAndMonth} from '../calendar/dateLabels';
import {getNextSeasonStart, getSeasonOrdinal} from '../calendar/seasons';
import {translate} from '../localization/localization';

/** Returns the word for the night date: הערב, or after midnight הלילה. */
export function formatTonight({isAfterMidnight}) {
  return translate(isAfterMidnight ? 'prayers.tonight' : 'prayers.thisEvening');
}

/** Returns the name of the night that begins a Hebrew `date`: אור לח׳ באייר. */
export function formatNightName(date) {
  return translate('prayers.nightName', {date: formatHebrewDayAndMonth(date)});
}

/** Returns the sefirah of an Omer night: 23 gives גבורה שבנצח. */
export function formatOmerSefirah(nightNumber) {
  const names = translate('prayers.omer.sefirot');
  return translate('prayers.omer.sefirah', {
    day: names[(nightNumber - 1) % DAYS_PER_WEEK],
    week: names[Math.floor((nightNumber - 1) / DAYS_PER_WEEK)],
  });
}

/** Returns the candle of a Chanukah night: 7 gives נר שביעי. */
export function formatCandleName(nightNumber) {
  return translate('prayers.chanukah.candles')[nightNumber - 1];
}

/** Returns the sentence that says when `season` next begins. */
export function formatSeasonStart(season, calendarDay) {
  const date = getNextSeasonStart(season, calendarDay);
  return translate(`prayers.seasonStarts.${season}`, {
    night: formatNightName(date),
    eveningDate: formatCivilDate(date.dayNumber - 1),
    daytimeDate: formatCivilDate(date.dayNumber),
  });
}

function getChanukahCaption(calendarDay) {
  const {chanukahNightNumber} = calendarDay;
  return chanukahNightNumber
    ? translate('prayers.chanukah.caption', {
        tonight: formatTonight(calendarDay),
        candle: formatCandleName(chanukahNightNumber),
      })
    : translate('prayers.chanukah.lastDay');
}

function getOmerCaption(calendarDay) {
  const {omerNightNumber} = calendarDay;
  return omerNightNumber
    ? translate('prayers.omer.caption', {
        tonight: formatTonight(calendarDay),
        number: omerNightNumber,
      })
    : translate('prayers.omer.lastDay');
}

function getLeavenCaption(calendarDay) {
  return calendarDay.isLeavenNight
    ? translate('prayers.leaven.searchCaption', {
        tonight: formatTonight(calendarDay),
      })
    : translate('prayers.leaven.burningCaption', {
        date: formatHebrewDayAndMonth(calendarDay),
      });
}

/** Returns 'eve' or 'lastDay' if Nisan begins or ends tonight, else null. */
function getNisanBoundary(calendarDay) {
  if (getSeasonOrdinal('trees', calendarDay) === null) {
    return 'eve';
  }
  return getSeasonOrdinal('trees', calendarDay.nightDate) ? null : 'lastDay';
}

function getTreesCaption(calendarDay) {
  const key = getNisanBoundary(calendarDay) ?? 'caption';
  return translate(`prayers.trees.${key}`, {
    tonight: formatTonight(calendarDay),
  });
}

/** Returns what is done today in `season`, which `calendarDay` is in. */
export function getSeasonCaption(season, calendarDay) {
  switch (season) {
    case 'chanukah':
      return getChanukahCaption(calendarDay);
    case 'omer':
      return getOmerCaption(calendarDay);
    case 'leaven':
      return getLeavenCaption(calendarDay);
    default:
      return getTreesCaption(calendarDay);
  }
}

/**
 * Returns the notice above a seasonal prayer, which says that `season` has not
 * begun or is ending, or null if the prayer needs none.
 */
export function getSeasonNotice(season, calendarDay) {
  if (!calendarDay.seasonIds.includes(season)) {
    return formatSeasonStart(season, calendarDay);
  }
  const isLastDay = getSeasonOrdinal(season, calendarDay.nightDate) === null;
  const isNisanEve =
    season === 'trees' && getNisanBoundary(calendarDay) === 'eve';
  return isLastDay || isNisanEve ? getSeasonCaption(season, calendarDay) : null;
}

/** Returns the title of tonight's Omer count, or of a night that was picked. */
export function formatOmerCountTitle(nightNumber, calendarDay) {
  return calendarDay.omerNightNumber
    ? getOmerCaption(calendarDay)
    : translate('prayers.omer.day', {number: nightNumber});
}

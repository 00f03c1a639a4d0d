import {getSeasonDayCount} from '../calendar/seasons';
import {getCatalogEntry} from './prayerCatalog';

/** The number of nights in each season whose prayer changes by the night. */
export const NIGHT_COUNT_BY_SEASON = {
  chanukah: getSeasonDayCount('chanukah'),
  omer: getSeasonDayCount('omer'),
};

export function isInSeason(prayerId, calendarDay) {
  return calendarDay.seasonIds.includes(getCatalogEntry(prayerId).season);
}

export function isOutOfSeason(prayerId, calendarDay) {
  const isSeasonal = getCatalogEntry(prayerId).season !== null;
  return isSeasonal && !isInSeason(prayerId, calendarDay);
}

/** Returns tonight's 1-based number in `season`, or null if it has none. */
export function getTonightNumber(season, calendarDay) {
  const nightNumbers = {
    chanukah: calendarDay.chanukahNightNumber,
    omer: calendarDay.omerNightNumber,
  };
  return nightNumbers[season] ?? null;
}

/**
 * Returns the night that a prayer opens on: tonight, else the last night on the
 * season's last day, else the first night.
 */
export function getInitialNightNumber(season, calendarDay) {
  const lastNightNumber = calendarDay.seasonIds.includes(season)
    ? NIGHT_COUNT_BY_SEASON[season]
    : null;
  return getTonightNumber(season, calendarDay) ?? lastNightNumber ?? 1;
}

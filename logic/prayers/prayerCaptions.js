import {translate} from '../localization/localization';
import {getTiming} from './conditions';
import {formatTiming} from './insertLabels';
import {getCatalogEntry} from './prayerCatalog';
import {isInSeason} from './prayerSeasons';
import {getSeasonCaption} from './seasonLabels';

const TIMINGS = [null, 'untilSunset', 'fromSunset'];

function getInsertCaption(inserts, {insertIds, eveningInsertIds}) {
  const isSaidOn = (insert, ids) =>
    insert.insertIds.some(id => ids.includes(id));
  const activeInserts = inserts.flatMap(insert => {
    const isDaytime = isSaidOn(insert, insertIds);
    const isEvening = isSaidOn(insert, eveningInsertIds ?? insertIds);
    return isDaytime || isEvening
      ? [{name: insert.name, timing: getTiming(isDaytime, isEvening)}]
      : [];
  });
  return TIMINGS.flatMap(timing => {
    const names = activeInserts
      .filter(insert => insert.timing === timing)
      .map(insert => insert.name);
    return names.length > 0
      ? [`${formatTiming(timing)}: ${names.join(', ')}`]
      : [];
  }).join(' · ');
}

/**
 * Returns the line under a prayer's title: what its season asks today, else
 * today's inserts, else its description. It is null if there is none of these.
 */
export function getPrayerCaption(prayerId, {calendarDay, rite}) {
  const {season, insertsByRite} = getCatalogEntry(prayerId);
  if (isInSeason(prayerId, calendarDay)) {
    return getSeasonCaption(season, calendarDay);
  }
  const description = translate('prayers.descriptions')[prayerId] ?? null;
  return (
    getInsertCaption(insertsByRite[rite] ?? [], calendarDay) || description
  );
}

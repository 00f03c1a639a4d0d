import {translate} from '../localization/localization';

/** Returns the occasion of a date condition: ראש חודש. */
export function formatInsertOccasion(insertId) {
  return insertId === 'roshChodesh'
    ? translate('prayers.inserts.roshChodesh')
    : translate(`calendar.occasions.${insertId}`);
}

/** Returns when something is said: היום, עד השקיעה or מהשקיעה. */
export function formatTiming(timing) {
  return translate(`prayers.inserts.timings.${timing ?? 'today'}`);
}

/** Returns the title of a marked row: היום מוסיפים: חנוכה. */
export function formatInsertTitle({insertIds, timing}) {
  if (insertIds.length === 0) {
    return translate('prayers.inserts.regularText', {
      timing: formatTiming(timing),
    });
  }
  return translate('prayers.inserts.addedText', {
    timing: formatTiming(timing),
    occasions: insertIds.map(formatInsertOccasion).join(', '),
  });
}

import {translate} from '../localization/localization';
import {listOccurrences} from './occurrences';
import {getReminderContent} from './reminderContent';

/**
 * Returns the notifications `{id, date, title, body, target}` to schedule for
 * `{now, timeZone, city, reminderSettings, hasExactAlarms}`. An id names a civil
 * day, so a later plan replaces that day's notification and cannot duplicate it.
 */
export function planReminders(inputs) {
  const occurrences = listOccurrences(inputs).filter(
    occurrence => occurrence.silenceWindow === null,
  );
  return occurrences.map((occurrence, index) => {
    const {title, body, target} = getReminderContent(
      occurrence,
      inputs.reminderSettings,
    );
    const isLast = index === occurrences.length - 1;
    return {
      id: `reminder-${occurrence.civilDayNumber}`,
      date: occurrence.date,
      title,
      body: isLast
        ? `${body}\n${translate('reminders.notification.renewalHint')}`
        : body,
      target,
    };
  });
}

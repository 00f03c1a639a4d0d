import {getCivilDayNumber, getWeekday, MINUTE_MS} from '../calendar/civilDate';
import {formatCivilDayAndMonth, formatWeekday} from '../calendar/dateLabels';
import {translate} from '../localization/localization';
import {formatClockTime} from '../calendar/clockTime';
import {listOccurrences} from './occurrences';
import {getReminderContent} from './reminderContent';

// A week of daily reminders, so that the list always reaches Shabbat.
const UPCOMING_COUNT = 7;

function formatWeekdayAndTime(instant) {
  const weekday = getWeekday(getCivilDayNumber(instant));
  return `${formatWeekday(weekday)} ${formatClockTime(instant)}`;
}

function describeSilence({date, silenceWindow}) {
  const {start, end, restDayIds} = silenceWindow;
  const occasion = restDayIds
    .map(id => translate(`calendar.occasions.${id}`))
    .join(translate('reminders.upcoming.conjunction'));
  // Rounded up, so that a rest day is never shown as ending before it does.
  const roundedEnd = new Date(Math.ceil(end / MINUTE_MS) * MINUTE_MS);
  const reasonId = date < start ? 'nearSilence' : 'silence';
  return {
    title: translate(`reminders.upcoming.${reasonId}.title`, {occasion}),
    body: translate(`reminders.upcoming.${reasonId}.body`, {
      start: formatWeekdayAndTime(start),
      end: formatWeekdayAndTime(roundedEnd),
    }),
  };
}

/**
 * Returns the next few reminders for the inputs of `planReminders`. The `title`
 * and `body` of a silenced one give the reason; a plain daily one has no title.
 */
export function getUpcomingReminders(inputs) {
  return listOccurrences(inputs)
    .slice(0, UPCOMING_COUNT)
    .map(occurrence => {
      const {civilDayNumber, date, silenceWindow, isMonthStart, isSunday} =
        occurrence;
      const weekday = formatWeekday(getWeekday(civilDayNumber));
      const {title, body} = silenceWindow
        ? describeSilence(occurrence)
        : getReminderContent(occurrence, inputs.reminderSettings);
      return {
        dayLabel: `${weekday}, ${formatCivilDayAndMonth(civilDayNumber)}`,
        time: formatClockTime(date),
        isSilenced: silenceWindow !== null,
        title: silenceWindow || isMonthStart || isSunday ? title : null,
        body,
      };
    });
}

import memoize from 'lodash.memoize';
import {translate} from '../localization/localization';
import {formatPortionTitle} from '../psalms/psalmLabels';
import {getDailyPortion} from '../psalms/readingPlans';

function getTitleId({isMonthStart, isSunday}) {
  if (isMonthStart) {
    return isSunday ? 'monthStartAndSunday' : 'monthStart';
  }
  return isSunday ? 'sunday' : 'daily';
}

// Memoized, because every plan repeats the same few dozen texts.
const formatTitle = memoize(titleId =>
  translate(`reminders.notification.titles.${titleId}`),
);

const formatPortionLine = memoize(
  (plan, portion) =>
    translate(`reminders.notification.${plan}`, {
      portion: formatPortionTitle(portion),
    }),
  (plan, portion) => JSON.stringify([plan, portion]),
);

function formatLine(content, hebrewDate, message) {
  if (content === 'custom') {
    return message.trim() || translate('reminders.notification.defaultMessage');
  }
  return formatPortionLine(content, getDailyPortion(content, hebrewDate));
}

/**
 * Merges the reminders of one occurrence into `{title, body, target}`. `target`
 * is `{plan, dayNumber}` for the first portion in the body, or null if none.
 */
export function getReminderContent(occurrence, {content, message}) {
  const {isDaily, isMonthStart, isSunday, hebrewDate} = occurrence;
  const contents = [
    ...new Set([
      isDaily && content,
      isMonthStart && 'monthly',
      isSunday && 'weekly',
    ]),
  ].filter(Boolean);
  const plan = contents.find(item => item !== 'custom');
  return {
    title: formatTitle(getTitleId(occurrence)),
    body: contents
      .map(item => formatLine(item, hebrewDate, message))
      .join('\n'),
    target: plan ? {plan, dayNumber: hebrewDate.dayNumber} : null,
  };
}

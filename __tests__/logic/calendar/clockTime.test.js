import {formatTimeInput} from '../../../logic/calendar/clockTime';
import {TIME_PATTERN} from '../../../logic/reminders/reminderSettings';

function typeKeys(keys) {
  return [...keys].reduce((text, key) => formatTimeInput(text + key, text), '');
}

test.each([
  ['0730', '07:30'],
  ['730', '07:30'],
  ['7:30', '07:30'],
  ['1:30', '01:30'],
  ['2115', '21:15'],
  ['21:15', '21:15'],
])('typing %s gives %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test.each([' 07:30 ', '\u200F07:30\u200E', '\u20667:30\u2069', '7.30', '0730'])(
  'pasting %j gives 07:30',
  text => {
    expect(formatTimeInput(text, '08:00')).toBe('07:30');
  },
);

test.each(['0:30', '7:30', '0730'])('keeps %s after a deletion', text => {
  expect(formatTimeInput(text, '07:30')).toBe(text);
});

test.each(['25:10', '2400', '07:60', '07:3', '7:30 PM', 'שבע', ''])(
  'leaves %j invalid',
  text => {
    expect(formatTimeInput(text)).not.toMatch(TIME_PATTERN);
  },
);

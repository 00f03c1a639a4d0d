import {
  formatCivilDate,
  formatHebrewDate,
  getOccasionLabels,
} from '../../../logic/calendar/dateLabels';
import {getNextSeasonStart} from '../../../logic/calendar/seasons';
import {getCalendarDayAt} from '../../../test/getCalendarDayAt';

test.each([
  ['2026-12-10', 'ל׳ בכסלו תשפ״ז'],
  ['2027-02-22', 'ט״ו באדר א׳ תשפ״ז'],
  ['2027-03-23', 'י״ד באדר ב׳ תשפ״ז'],
  ['2028-03-12', 'י״ד באדר תשפ״ח'],
])('formats %s as %s', (civilDate, expected) => {
  expect(formatHebrewDate(getCalendarDayAt(`${civilDate}T10:00`))).toBe(
    expected,
  );
});

test('formats a civil date in Hebrew', () => {
  const {dayNumber} = getCalendarDayAt('2026-12-10T10:00');

  expect(formatCivilDate(dayNumber)).toBe('10 בדצמבר 2026');
});

test.each([
  ['2026-12-10', 'Asia/Jerusalem', ['ראש חודש טבת', 'חנוכה']],
  ['2026-12-11', 'Asia/Jerusalem', ['ראש חודש טבת', 'חנוכה']],
  ['2027-10-11', 'Asia/Jerusalem', ['יום הכיפורים']],
  ['2027-10-23', 'Asia/Jerusalem', ['שמיני עצרת ושמחת תורה']],
  ['2027-10-23', 'Europe/London', ['שמיני עצרת']],
  ['2027-10-24', 'Europe/London', ['שמחת תורה']],
  ['2027-10-24', 'Asia/Jerusalem', []],
])('names the occasions of %s in %s', (civilDate, timeZone, expected) => {
  expect(
    getOccasionLabels(getCalendarDayAt(`${civilDate}T10:00`, {timeZone})),
  ).toEqual(expected);
});

test.each([
  ['chanukah', '2027-01-08', 'כ״ה בכסלו תשפ״ח'],
  ['omer', '2027-01-08', 'ט״ז בניסן תשפ״ז'],
  ['trees', '2027-06-01', 'א׳ בניסן תשפ״ח'],
  ['leaven', '2025-01-08', 'י״ג בניסן תשפ״ה'],
])('the %s season after %s starts on %s', (seasonId, civilDate, expected) => {
  const start = getNextSeasonStart(
    seasonId,
    getCalendarDayAt(`${civilDate}T10:00`),
  );

  expect(formatHebrewDate(start)).toBe(expected);
});

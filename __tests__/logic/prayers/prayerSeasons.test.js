import {getInitialNightNumber} from '../../../logic/prayers/prayerSeasons';
import {getCalendarDayAt} from '../../../test/getCalendarDayAt';

test.each([
  ['chanukah', 'tonight in season', '2026-12-10T10:00', 7],
  ['chanukah', 'the last night on the last day', '2026-12-12T10:00', 8],
  ['omer', 'the last night on the last day', '2027-06-10T10:00', 49],
  ['omer', 'the first night out of season', '2026-12-10T10:00', 1],
])('%s opens on %s', (season, _, localTime, expectedNightNumber) => {
  const calendarDay = getCalendarDayAt(localTime);

  expect(getInitialNightNumber(season, calendarDay)).toBe(expectedNightNumber);
});

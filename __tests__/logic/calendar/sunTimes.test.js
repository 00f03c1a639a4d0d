import {getSunset} from '../../../logic/calendar/sunTimes';
import {TODAY} from '../../../test/days';

test('a sunset in the hour that the device repeats is the same instant as elsewhere', () => {
  const houston = {lat: 29.763, lon: -95.363, tz: 'America/Chicago'};
  // On 2027-10-30 the sun sets in Houston during Israel's second 01:00 hour.
  const dayNumber = TODAY + 291;
  global.setTimeZone('UTC');
  const expectedSunset = getSunset(houston, dayNumber);

  global.setTimeZone('Asia/Jerusalem');

  expect(expectedSunset.toISOString()).toMatch(/^2027-10-30T23:/);
  expect(getSunset(houston, dayNumber)).toEqual(expectedSunset);
});

export function createFakeDevice({
  timeZone = 'Asia/Jerusalem',
  is24HourClock = true,
} = {}) {
  const getTimeZone = jest.fn(() => timeZone);
  return {
    getTimeZone,
    hasTimeZoneChanged: () => getTimeZone() !== timeZone,
    is24HourClock: () => is24HourClock,
    getAppVersion: () => '1.0.0',
  };
}

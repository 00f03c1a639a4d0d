export function createFakeDevice({timeZone = 'Asia/Jerusalem'} = {}) {
  const getTimeZone = jest.fn(() => timeZone);
  return {
    getTimeZone,
    hasTimeZoneChanged: () => getTimeZone() !== timeZone,
    is24HourClock: () => true,
    getAppVersion: () => '1.0.0',
  };
}

import {version} from '../../package.json';

const getClockOptions = () =>
  Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions();

export default {
  getTimeZone: () => getClockOptions().timeZone,
  hasTimeZoneChanged: () => false,
  is24HourClock: () => !getClockOptions().hour12,
  getAppVersion: () => version,
};

import {getVersion} from 'react-native-device-info';
import {getTimeZone, uses24HourClock} from 'react-native-localize';

const launchTimeZone = getTimeZone();

export default {
  getTimeZone,
  is24HourClock: uses24HourClock,
  getAppVersion: getVersion,

  /** Hermes keeps the UTC offset of the launch until the process restarts. */
  hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
};

import CITIES from '../../data/content/cities.json';

const ISRAEL_TIME_ZONE = 'Asia/Jerusalem';
const ISRAEL_DEVICE_TIME_ZONES = [
  ISRAEL_TIME_ZONE,
  'Asia/Tel_Aviv',
  'Asia/Hebron',
  'Asia/Gaza',
];
// Devices still report these former zone names.
const RENAMED_TIME_ZONES = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Europe/Kiev': 'Europe/Kyiv',
};

export {CITIES};

/** Returns the bundled city, or null if `cityId` is null or unknown. */
export function getCity(cityId) {
  return CITIES.find(city => city.id === cityId) ?? null;
}

/** Tells whether Israel's festival calendar applies; `city` can be null. */
export function isInIsrael({timeZone, city}) {
  return city
    ? city.tz === ISRAEL_TIME_ZONE
    : ISRAEL_DEVICE_TIME_ZONES.includes(timeZone);
}

/** Returns the bundled city that `timeZone` is named after, or null. */
export function getTimeZoneCity(timeZone) {
  if (ISRAEL_DEVICE_TIME_ZONES.includes(timeZone)) {
    return getCity('jerusalem');
  }
  const cityName = (RENAMED_TIME_ZONES[timeZone] ?? timeZone).split('/').pop();
  return getCity(cityName.toLowerCase().replace(/_/g, '-'));
}

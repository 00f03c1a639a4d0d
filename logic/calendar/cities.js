import CITIES from '../../data/content/cities.json';

export const ISRAEL_TIME_ZONE = 'Asia/Jerusalem';
const ISRAEL_DEVICE_TIME_ZONES = [
  ISRAEL_TIME_ZONE,
  'Asia/Tel_Aviv',
  'Asia/Hebron',
  'Asia/Gaza',
];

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

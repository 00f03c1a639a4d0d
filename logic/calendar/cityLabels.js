import {translate} from '../localization/localization';
import {getCivilDayNumber} from './civilDate';
import {formatClockTime} from './clockTime';
import {getSunset} from './sunTimes';

export function formatCityName(city) {
  return city?.nameHe ?? translate('cities.none');
}

export function formatCountryName(city) {
  return translate(`cities.countries.${city.country}`);
}

/** Gives today's sunset on the device's clock, or the effect of a null `city`. */
export function formatCityCaption({now, timeZone, city}) {
  if (!city) {
    return translate('cities.noneCaption');
  }
  const time = formatClockTime(getSunset(city, getCivilDayNumber(now)));
  return translate(
    city.tz === timeZone ? 'cities.sunset' : 'cities.sunsetOnDeviceClock',
    {time},
  );
}

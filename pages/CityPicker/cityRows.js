import {getCity} from '../../logic/calendar/cities';
import {searchCities} from '../../logic/calendar/searchCities';

function createCityRows(sectionId, cities) {
  return cities.map(city => ({
    type: 'city',
    key: `${sectionId}.${city?.id ?? 'none'}`,
    city,
  }));
}

function createSection(sectionId, cities) {
  return [
    {type: 'title', key: sectionId},
    ...createCityRows(sectionId, cities),
  ];
}

/**
 * Returns the matches of `query`. For a blank one, returns "no city" (a null
 * `city`) and the city of `pinnedCityId`, then every city by region.
 */
export function getCityRows(query, pinnedCityId) {
  const cities = searchCities(query);
  if (query.trim() !== '') {
    return createCityRows('match', cities);
  }
  const pinnedCity = getCity(pinnedCityId);
  return [
    ...createCityRows('pinned', pinnedCity ? [pinnedCity, null] : [null]),
    ...createSection(
      'israel',
      cities.filter(city => city.country === 'IL'),
    ),
    ...createSection(
      'abroad',
      cities.filter(city => city.country !== 'IL'),
    ),
  ];
}

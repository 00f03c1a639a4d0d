import {CITIES, getCity, getTimeZoneCity} from '../../../logic/calendar/cities';
import {searchCities} from '../../../logic/calendar/searchCities';

test('bundles at least 150 cities', () => {
  expect(CITIES.length).toBeGreaterThanOrEqual(150);
});

test.each(['id', 'nameHe'])('gives each city its own %s', field => {
  expect(new Set(CITIES.map(city => city[field])).size).toBe(CITIES.length);
});

test('bundles no city in a polar region', () => {
  expect(CITIES.filter(city => Math.abs(city.lat) > 62)).toEqual([]);
});

test('marks Jerusalem alone as walled', () => {
  expect(CITIES.filter(city => city.isWalled)).toEqual([getCity('jerusalem')]);
});

test("keeps every city in Israel on Israel's clock", () => {
  const israelCities = CITIES.filter(city => city.country === 'IL');

  expect([...new Set(israelCities.map(city => city.tz))]).toEqual([
    'Asia/Jerusalem',
  ]);
});

test('bundles the city that each of its time zones is named after', () => {
  expect(CITIES.filter(({tz}) => getTimeZoneCity(tz)?.tz !== tz)).toEqual([]);
});

test.each([
  ['Asia/Tel_Aviv', 'jerusalem'],
  ['Asia/Gaza', 'jerusalem'],
  ['America/Buenos_Aires', 'buenos-aires'],
  ['Europe/Kiev', 'kyiv'],
  ['UTC', null],
])('maps the zone %s to the city %s', (timeZone, cityId) => {
  expect(getTimeZoneCity(timeZone)?.id ?? null).toBe(cityId);
});

test.each([null, 'atlantis'])('has no city for the id %s', cityId => {
  expect(getCity(cityId)).toBeNull();
});

test('finds each city first by its own name', () => {
  expect(CITIES.filter(city => searchCities(city.nameHe)[0] !== city)).toEqual(
    [],
  );
});

test.each([
  ['קרית שמונה', 'kiryat-shmona'],
  ['קרית', 'kiryat-ono'],
  ['קריית שמ', 'kiryat-shmona'],
  ['פתח תקוה', 'petah-tikva'],
  ['תל-אביב', 'tel-aviv'],
  ['ת"א', 'tel-aviv'],
  ['יפו', 'tel-aviv'],
  [' \u200Fיְרוּשָׁלַיִם ', 'jerusalem'],
  ['נהרייה', 'nahariya'],
  ['זכרון', 'zikhron-yaakov'],
  ['ניו־יורק', 'new-york'],
  ["לוס אנג'לס", 'los-angeles'],
  ['פאריז', 'paris'],
  ['אנטורפן', 'antwerp'],
  ['נצרת עילית', 'nof-hagalil'],
  ['New York', 'new-york'],
])('finds "%s" as %s', (query, cityId) => {
  expect(searchCities(query)[0].id).toBe(cityId);
});

test('finds the cities of a country', () => {
  expect(searchCities('בלגיה').map(city => city.id)).toEqual([
    'antwerp',
    'brussels',
  ]);
});

test.each([
  ['ארה"ב', 'US'],
  ['ארה״ב', 'US'],
  ['ארהב', 'US'],
  ['אמריקה', 'US'],
  ['usa', 'US'],
  ['אנגליה', 'GB'],
  ['שוויץ', 'CH'],
  ['תורכיה', 'TR'],
])('the country alias %s lists the cities of %s first', (query, country) => {
  const expectedCities = CITIES.filter(city => city.country === country);

  const firstCities = searchCities(query).slice(0, expectedCities.length);

  expect(new Set(firstCities)).toEqual(new Set(expectedCities));
});

test('lists every city for a blank query', () => {
  expect(searchCities(' ')).toHaveLength(CITIES.length);
});

test.each(['אטלנטיס', '123', '(*'])('finds no city for "%s"', query => {
  expect(searchCities(query)).toEqual([]);
});

import { createPositionLocation, listNearbyTimeZones, searchCities } from '.';

test.each([
  ['istanbul', 'Istanbul'],
  ['İSTANBUL', 'Istanbul'],
  ['ıstanbul', 'Istanbul'],
  ['ঢাকা', 'Dhaka'],
  ['مكة', 'Makkah'],
  ['مكه', 'Makkah'],
  ['mecca', 'Makkah'],
  ['القاهره', 'Cairo'],
  ['کراچی', 'Karachi'],
  ['chittagong', 'Chattogram'],
  ['coxs bazar', 'Cox’s Bazar'],
  ['কক্সবাজার', 'Cox’s Bazar'],
  ['gazipur', 'Gazipur'],
  ['kurigram', 'Kurigram'],
  ['sanliurfa', 'Şanlıurfa'],
  ['tromso', 'Tromsø'],
  ['islamabad', 'Islamabad'],
  ['dhak', 'Dhaka'],
  ['moymonsing', 'Mymensingh'],
  ['  new   york ', 'New York City'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
  ['london', 'Europe/London'],
  ['london, canada', 'America/Toronto'],
  ['london ontario', 'America/Toronto'],
  ['hyderabad, pakistan', 'Asia/Karachi'],
])('"%s" is in %s', (query, expectedTimeZone) => {
  expect(searchCities(query)[0].tz).toBe(expectedTimeZone);
});

test.each(['', '   ', '|', '#12', '1234', 'zzzzqqqqxxxx'])('"%s" finds nothing', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('the start of a name ranks above the start of a larger city’s alias', () => {
  const initials = searchCities('ma')
    .slice(0, 5)
    .map((city) => city.name.slice(0, 2));

  expect(new Set(initials)).toEqual(new Set(['Ma']));
});

describe('a position', () => {
  const BENAPOLE = { lat: 23.04, lon: 88.9 };

  test('keeps its own coordinates', () => {
    expect(createPositionLocation(BENAPOLE, 'Asia/Dhaka', 'gps')).toMatchObject(BENAPOLE);
  });

  test('near a border takes the country of its time zone', () => {
    expect(createPositionLocation(BENAPOLE, 'Asia/Dhaka', 'gps').countryCode).toBe('BD');
  });

  test('near a border has the zones of both countries', () => {
    expect(listNearbyTimeZones(BENAPOLE).sort()).toEqual(['Asia/Dhaka', 'Asia/Kolkata']);
  });

  test.each([
    ['Dhaka', { lat: 23.7289, lon: 90.3944 }],
    ['Savar', { lat: 23.85, lon: 90.26 }],
  ])('in %s takes that name', (expectedName, position) => {
    expect(createPositionLocation(position, 'Asia/Dhaka', 'gps').cityLabel).toBe(expectedName);
  });

  test('far from any city takes the nearest name', () => {
    expect(createPositionLocation({ lat: 89, lon: 15 }, 'Europe/Oslo', 'gps').cityLabel).toBe(
      'Longyearbyen',
    );
  });
});

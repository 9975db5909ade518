function createLocation(cityLabel, countryCode, lat, lon, tz, translatedLabels = {}) {
  return { cityLabel, countryCode, lat, lon, tz, translatedLabels, source: 'manual' };
}

export const DHAKA = createLocation('Dhaka', 'BD', 23.7289, 90.3944, 'Asia/Dhaka', {
  bn: 'ঢাকা',
  ar: 'دكا',
  tr: 'Dakka',
});
export const ISTANBUL = createLocation('Istanbul', 'TR', 41.0082, 28.9784, 'Europe/Istanbul', {
  tr: 'İstanbul',
});
export const MAKKAH = createLocation('Makkah', 'SA', 21.426666, 39.831666, 'Asia/Riyadh', {
  ar: 'مكة المكرمة',
});
export const CAIRO = createLocation('Cairo', 'EG', 30.0444, 31.2357, 'Africa/Cairo');
export const LONDON = createLocation('London', 'GB', 51.5074, -0.1278, 'Europe/London');
export const OSLO = createLocation('Oslo', 'NO', 59.9139, 10.7522, 'Europe/Oslo');
export const TROMSO = createLocation('Tromsø', 'NO', 69.6492, 18.9553, 'Europe/Oslo');
export const REYKJAVIK = createLocation('Reykjavík', 'IS', 64.1466, -21.9426, 'Atlantic/Reykjavik');
export const APIA = createLocation('Apia', 'WS', -13.8333, -171.7667, 'Pacific/Apia');

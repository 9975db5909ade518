import { DHAKA } from '../../../test/locations';
import { calculatePrayerDay, createDefaultPrayerSettings } from '../prayer';
import { MINUTE_MS } from '../time';
import { buildBlockingPolicy, listSilentPeriods } from '.';

test('the social media switch blocks both the apps and the websites', () => {
  expect(buildBlockingPolicy([{ type: 'socialMedia', value: '', enabled: true }])).toMatchObject({
    blockedPackages: expect.arrayContaining(['com.facebook.katana']),
    blockedDomains: expect.arrayContaining(['facebook.com']),
  });
});

test('an allowed domain is exempt from the social media switch', () => {
  const { blockedDomains } = buildBlockingPolicy([
    { type: 'socialMedia', value: '', enabled: true },
    { type: 'allowedDomain', value: 'youtube.com', enabled: true },
  ]);

  expect(blockedDomains).not.toContain('youtube.com');
});

describe('the silent periods', () => {
  const prayerSettings = createDefaultPrayerSettings('BD');
  const settings = {
    autoSilent: true,
    silentMinutes: 20,
    delayMinutes: { fajr: 0, dhuhr: 10, asr: 0, maghrib: 0, isha: 0, jumuah: 60 },
  };
  const listPeriods = (now, overrides) =>
    listSilentPeriods(new Date(now), DHAKA, prayerSettings, { ...settings, ...overrides });

  test.each([
    ['2027-01-14', 10],
    ['2027-01-15', 60],
  ])('at noon on %s start %d minutes after Dhuhr', (date, delayMinutes) => {
    const startMs =
      calculatePrayerDay(date, DHAKA, prayerSettings).dhuhr.getTime() + delayMinutes * MINUTE_MS;

    expect(listPeriods(`${date}T11:00:00+06:00`)[0]).toEqual({
      startMs,
      endMs: startMs + 20 * MINUTE_MS,
    });
  });

  test('include the one that is running', () => {
    const { asr } = calculatePrayerDay('2027-01-14', DHAKA, prayerSettings);

    expect(listPeriods(asr.getTime() + MINUTE_MS)[0].startMs).toBe(asr.getTime());
  });

  test('are empty while auto-silent is off', () => {
    expect(listPeriods('2027-01-14', { autoSilent: false })).toEqual([]);
  });
});

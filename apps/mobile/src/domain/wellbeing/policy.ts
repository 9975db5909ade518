import type { LocationSetting } from '../location';
import {
  calculatePrayerDay,
  getPrayerName,
  listPrayerOccurrences,
  type PrayerSettings,
} from '../prayer';
import { addDays, getLocalDate, listDates, MINUTE_MS } from '../time';
import { type AutoSilentSettings, type BlockRule, listEnabledValues } from './rules';
import { SOCIAL_MEDIA } from './social-media';

/** Auto-silent keeps working for this long without the app being opened. */
const SILENT_DAY_COUNT = 30;

export interface Period {
  startMs: number;
  endMs: number;
}

/** The JSON that `Policy.kt` parses. Both sides are tested against one fixture. */
export interface Policy {
  blockedPackages: string[];
  blockedDomains: string[];
  allowedDomains: string[];
  blocksAdultContent: boolean;
  blocksOtherBrowsers: boolean;
  dailyLimitMinutes: Record<string, number>;
  silentPeriods: Period[];
  blockScreen: { isRightToLeft: boolean } & Record<
    'appTitle' | 'websiteTitle' | 'limitTitle' | 'message' | 'buttonLabel',
    string
  >;
}

export function listBlockedSocialMedia(rules: readonly BlockRule[]): typeof SOCIAL_MEDIA {
  return listEnabledValues(rules, 'socialMedia').length > 0 ? SOCIAL_MEDIA : [];
}

export function buildBlockingPolicy(
  rules: readonly BlockRule[],
): Omit<Policy, 'silentPeriods' | 'blockScreen'> {
  const isEnabled = (type: BlockRule['type']): boolean => listEnabledValues(rules, type).length > 0;
  const socialMedia = listBlockedSocialMedia(rules);
  const allowedDomains = listEnabledValues(rules, 'allowedDomain');
  const limits = rules.flatMap(({ enabled, value, dailyLimitMinutes }) =>
    enabled && dailyLimitMinutes ? [[value, dailyLimitMinutes] as const] : [],
  );
  return {
    blockedPackages: [
      ...listEnabledValues(rules, 'app'),
      ...socialMedia.flatMap(({ packages }) => packages),
    ],
    blockedDomains: [
      ...listEnabledValues(rules, 'domain'),
      ...socialMedia
        .flatMap(({ domains }) => domains)
        .filter((domain) => !allowedDomains.includes(domain)),
    ],
    allowedDomains,
    blocksAdultContent: isEnabled('adult'),
    blocksOtherBrowsers: isEnabled('otherBrowsers'),
    dailyLimitMinutes: Object.fromEntries(limits),
  };
}

/** Returns the periods of silence that have not ended by `now`. */
export function listSilentPeriods(
  now: Date,
  location: LocationSetting,
  prayerSettings: PrayerSettings,
  settings: AutoSilentSettings,
): Period[] {
  if (!settings.autoSilent) return [];
  // Yesterday's Isha can run past midnight.
  return listDates(addDays(getLocalDate(now, location.tz), -1), SILENT_DAY_COUNT + 1)
    .flatMap((date) => listPrayerOccurrences(calculatePrayerDay(date, location, prayerSettings)))
    .map(({ prayer, date, time }) => {
      const startMs =
        time.getTime() + settings.delayMinutes[getPrayerName(prayer, date)] * MINUTE_MS;
      return { startMs, endMs: startMs + settings.silentMinutes * MINUTE_MS };
    })
    .filter(({ endMs }) => endMs > now.getTime());
}

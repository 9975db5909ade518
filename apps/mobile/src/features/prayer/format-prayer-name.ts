import type { Prayer } from '../../domain/prayer';
import type { Translate } from '../../i18n';

/** Names the prayer rather than its time: Turkish timetables say İmsak, but the prayer is Sabah. */
export function formatPrayerName(name: Prayer | 'jumuah', t: Translate): string {
  return t(name === 'fajr' ? 'prayer.fajrPrayer' : `prayer.names.${name}`);
}

export { PRAYER_ICONS } from './prayer-icons';
export { usePrayerStatus } from './use-prayer-status';
export { PrayerStrip } from './prayer-strip';

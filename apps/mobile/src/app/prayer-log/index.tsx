export { PrayerLogScreen as default } from '../../features/prayer-log';

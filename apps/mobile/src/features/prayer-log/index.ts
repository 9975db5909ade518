export { MakeUpScreen } from './make-up-screen';
export { PrayerLogScreen } from './prayer-log-screen';

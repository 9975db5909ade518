export { DailyLimitsScreen as default } from '../../features/wellbeing';

export { AppUsageScreen as default } from '../../features/wellbeing';

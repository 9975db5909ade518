export { BlockedAppsScreen as default } from '../../features/wellbeing';

export { OverviewScreen as default } from '../../features/wellbeing';

export { UpcomingAlertsScreen as default } from '../features/alerts';

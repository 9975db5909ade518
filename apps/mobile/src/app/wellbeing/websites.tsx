export { WebsitesScreen as default } from '../../features/wellbeing';

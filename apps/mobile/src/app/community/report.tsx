export { ReportScreen as default } from '../../features/feed';

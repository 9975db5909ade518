export { SharesScreen as default } from '../../features/faraidh';

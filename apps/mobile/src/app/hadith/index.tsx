export { HadithListScreen as default } from '../../features/library';

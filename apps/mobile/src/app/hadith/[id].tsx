export { HadithScreen as default } from '../../features/library';

export { NamesScreen as default } from '../../features/library';

export { DuasScreen as default } from '../../features/library';

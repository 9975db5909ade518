export { NameScreen as default } from '../../features/library';

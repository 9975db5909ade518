export { KalimasScreen as default } from '../features/library';

export { FitraScreen as default } from '../../features/zakat';

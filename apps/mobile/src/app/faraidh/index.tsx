export { FaraidhScreen as default } from '../../features/faraidh';

export { FavouriteDuasScreen as default } from '../../../features/library';

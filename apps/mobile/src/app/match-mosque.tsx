export { MatchMosqueScreen as default } from '../features/prayer';

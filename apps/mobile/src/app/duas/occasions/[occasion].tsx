export { OccasionScreen as default } from '../../../features/library';

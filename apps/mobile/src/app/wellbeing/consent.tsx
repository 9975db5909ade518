export { ConsentScreen as default } from '../../features/wellbeing';

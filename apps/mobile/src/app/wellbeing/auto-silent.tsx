export { AutoSilentScreen as default } from '../../features/wellbeing';

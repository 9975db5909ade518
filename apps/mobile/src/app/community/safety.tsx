export { SafetyScreen as default } from '../../features/feed';

export { HijriSettingsScreen as default } from '../../features/settings';

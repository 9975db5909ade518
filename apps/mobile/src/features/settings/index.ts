export { SettingsScreen } from './settings-screen';
export { HijriSettingsScreen } from './hijri-settings-screen';
export { SourcesScreen } from './sources-screen';

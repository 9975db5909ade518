export { AutoSilentScreen } from './auto-silent-screen';
export { BlockedAppsScreen } from './blocked-apps-screen';
export { ConsentScreen } from './consent-screen';
export { DailyLimitsScreen } from './daily-limits-screen';
export { OverviewScreen } from './overview-screen';
export { useWellbeingPolicy } from './use-wellbeing-policy';
export { WebsitesScreen } from './websites-screen';
export { WellbeingLayout } from './wellbeing-layout';

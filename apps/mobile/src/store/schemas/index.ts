// Exports store definitions only: the backup enumerates this module.
export { codeRequestValue, profileValue } from './account';
export { hasSchedulingFailedValue, preAlertMinutesValue } from './alerts';
export { entitlementValue, purchaseProblemValue } from './billing';
export { faraidhDraftValue } from './faraidh';
export { archivedPostDraftsTable, postDraftValue } from './feed';
export { courseProgressTable } from './learning';
export { adhkarProgressTable, libraryFavouritesTable } from './library';
export { prayerBacklogTable, prayerLogPausedSinceValue, prayerLogTable } from './prayer-log';
export { pushTokenOwnerIdValue } from './push';
export {
  bookmarksTable,
  downloadedTranslationsTable,
  khatmPlanValue,
  lastReadValue,
  readerSettingsValue,
  selectedTranslationIdValue,
} from './quran';
export { fastDaysTable, ramadanAlertsValue, routineItemsValue, routineLogTable } from './ramadan';
export { recitationSettingsValue, recitersValue } from './recitation';
export { remindersTable } from './reminders';
export {
  hijriSettingsValue,
  isMonitoringEnabledValue,
  isOnboardedValue,
  languageValue,
  locationValue,
  prayerSettingsValue,
  settingsLocationValue,
  themeValue,
} from './settings';
export { cartValue, pendingCheckoutValue, recipientValue } from './shop';
export {
  customDhikrTable,
  selectedDhikrValue,
  tasbihHistoryTable,
  tasbihSessionsTable,
} from './tasbih';
export {
  autoSilentSettingsValue,
  blockRulesTable,
  isFeedHiddenValue,
  screenTimeValue,
} from './wellbeing';
export { fitraDraftValue, zakatDraftValue, zakatRecordsTable } from './zakat';

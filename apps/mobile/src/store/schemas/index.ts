// Exports store definitions only: the backup enumerates this module.
export * from './account';
export * from './alerts';
export * from './billing';
export * from './feed';
export * from './learning';
export * from './library';
export * from './mosque';
export * from './prayer-log';
export * from './quran';
export * from './ramadan';
export * from './recitation';
export * from './reminders';
export * from './settings';
export * from './shop';
export * from './tasbih';
export * from './wellbeing';
export * from './zakat';

export { type AppStore, openStore, openStoreReader } from './app-store';
export type { TableDefinition, ValueDefinition } from './definitions';
export { getLanguage } from './get-language';
export { StoreContext, useHasWriteFailed, useRow, useRows, useStore, useValue } from './hooks';
export { NewerFormatError } from './migrations';
// eslint-disable-next-line no-restricted-syntax -- that index names its exports, so it loads nothing
export * from './schemas';
export type { StoreReader } from './store-reader';
export { useTimeZone, useToday } from './use-today';
export { useStoreSync } from './use-store-sync';

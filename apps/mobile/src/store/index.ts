export { type AppStore, openStore, openStoreReader } from './app-store';
export type { TableDefinition, ValueDefinition } from './definitions';
export { getLanguage } from './get-language';
export * from './hooks';
export { NewerFormatError } from './migrations';
export * from './schemas';
export type { StoreReader } from './store-reader';
export * from './use-today';
export { useStoreSync } from './use-store-sync';

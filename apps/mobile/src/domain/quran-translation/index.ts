export * from './translation';
export * from './translation-search';

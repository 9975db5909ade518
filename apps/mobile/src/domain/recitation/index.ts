export * from './playback-order';
export * from './reciter';
export * from './stored-surah';

export * from './compass';
export * from './qibla';

export * from './location-setting';

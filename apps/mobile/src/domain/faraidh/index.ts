export * from './calculate-shares';
export * from './distribute-estate';
export * from './heirs';
export * from './other-relatives';
export * from './share-rules';

export * from './ayah-position';
export * from './ayah-reference';
export * from './ayah-text';
export * from './surah';

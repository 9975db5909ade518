export * from './recitation-text';

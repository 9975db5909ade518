export { localizeDigits, normalizeDigits } from './digits';
export * from './language';

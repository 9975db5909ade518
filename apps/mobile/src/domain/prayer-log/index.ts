export * from './month-log';
export * from './prayer-states';

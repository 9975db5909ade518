export * from './events';
export * from './fasting-days';
export * from './month-grid';
export * from './month-id';

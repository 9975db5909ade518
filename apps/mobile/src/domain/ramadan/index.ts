export * from './fast-countdown';
export * from './fast-days';
export * from './ramadan-days';
export * from './routine';

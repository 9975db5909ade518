export * from './calculate-zakat';
export * from './fitra';
export * from './zakat-record';

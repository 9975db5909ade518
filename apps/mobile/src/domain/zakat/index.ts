export * from './zakat-record';

export * from './reminder';
export * from './reminder-times';

export * from './common';
export * from './learning';

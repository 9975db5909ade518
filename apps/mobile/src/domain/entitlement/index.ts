export * from './entitlement';
export * from './plans';

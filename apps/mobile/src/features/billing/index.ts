export { useEntitlement } from './use-entitlement';

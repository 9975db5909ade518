export { PremiumRow } from './premium-row';
export { PremiumScreen } from './premium-screen';
export { useEntitlement } from './use-entitlement';
export { useEntitlementSync } from './use-entitlement-sync';

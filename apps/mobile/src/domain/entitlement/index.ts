export {
  type Entitlement,
  entitlementSchema,
  isEntitlementActive,
  type PurchaseProblem,
  purchaseProblemSchema,
} from './entitlement';
export { listPlanOffers, type PlanOffer, PREMIUM_PLANS, type StoreProduct } from './plans';

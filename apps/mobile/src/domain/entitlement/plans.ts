const MONTHS_PER_YEAR = 12;

/** In the order shown. The ids must match the server's, and the subscriptions in both stores. */
export const PREMIUM_PLANS = [
  { productId: 'premium.yearly', period: 'year' },
  { productId: 'premium.monthly', period: 'month' },
] as const;

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  price: number;
}

export interface PlanOffer {
  productId: string;
  period: (typeof PREMIUM_PLANS)[number]['period'];
  displayPrice: string;
  /** Against twelve monthly payments, rounded down. Zero if there is no saving. */
  savingPercent: number;
}

/** Returns the plans for which the store has a product. */
export function listPlanOffers(products: StoreProduct[]): PlanOffer[] {
  const plans = PREMIUM_PLANS.flatMap((plan) =>
    products.filter(({ id }) => id === plan.productId).map((product) => ({ ...plan, product })),
  );
  const monthlyPrice = plans.find(({ period }) => period === 'month')?.product.price;
  return plans.map(({ productId, period, product }) => ({
    productId,
    period,
    displayPrice: product.displayPrice,
    savingPercent:
      period === 'year' && monthlyPrice ? calculateSavingPercent(product.price, monthlyPrice) : 0,
  }));
}

function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  const monthlyTotal = monthlyPrice * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (monthlyTotal - yearlyPrice)) / monthlyTotal));
}

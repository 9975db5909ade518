import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import type { StoreProduct } from '../../domain/entitlement';
import type { StorePurchase } from '../../services/billing';

/** Google lists trials and discounts beside the base plan, which alone has one pricing phase. */
export function findBasePlanOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns the recurring price, or null for a product that cannot be bought. */
export function convertProduct(product: ProductSubscription): StoreProduct | null {
  const pricing = product.platform === 'ios' ? product : findBasePlanOffer(product);
  if (!pricing?.price) return null;
  return { id: product.id, displayPrice: pricing.displayPrice, price: pricing.price };
}

/** `unfinishedIds` is the App Store's queue. Google marks each purchase instead. */
export function getPurchaseState(
  purchase: Purchase,
  unfinishedIds: string[],
): StorePurchase['state'] {
  if (purchase.purchaseState !== 'purchased') return 'pending';
  const isUnfinished =
    purchase.store === 'apple'
      ? unfinishedIds.includes(purchase.id)
      : !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);
  return isUnfinished ? 'unfinished' : 'finished';
}

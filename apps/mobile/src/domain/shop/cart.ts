import Big from 'big.js';
import { z } from 'zod';
import { LANGUAGES } from '../language';
import { decimalSchema, MONEY_FRACTION_DIGITS } from '../money';
import type { Product } from './product';

export const MAX_QUANTITY = 10;
export const MAX_CART_ITEM_COUNT = 30;

/** Holds what the cart shows, so that it opens offline. `unitPrice` is the price the user accepted. */
export const cartItemSchema = z.object({
  productId: z.string(),
  quantity: z.int().min(1).max(MAX_QUANTITY),
  unitPrice: decimalSchema,
  currency: z.string(),
  name: z.string(),
  translations: z.partialRecord(z.enum(LANGUAGES), z.object({ name: z.string() })),
  image: z.string().optional(),
});
export type CartItem = z.infer<typeof cartItemSchema>;

type PricedItem = Pick<CartItem, 'unitPrice' | 'quantity'>;

/** Decimal strings. */
export interface Totals {
  subtotal: string;
  deliveryFee: string;
  total: string;
}

export function getQuantity(items: readonly CartItem[], productId: string): number {
  return items.find((item) => item.productId === productId)?.quantity ?? 0;
}

export function getQuantityLimit({ stock }: Pick<Product, 'stock'>): number {
  return Math.min(stock, MAX_QUANTITY);
}

export function countUnits(items: readonly PricedItem[]): number {
  return items.reduce((unitCount, item) => unitCount + item.quantity, 0);
}

/** Changes the item of `productId`. A `quantity` of 0 removes it. */
export function updateItem(
  items: readonly CartItem[],
  productId: string,
  changes: Partial<CartItem>,
): CartItem[] {
  return items
    .map((item) => (item.productId === productId ? { ...item, ...changes } : item))
    .filter((item) => item.quantity > 0);
}

/** Adds one unit. An item that is in the cart already keeps the price that the user accepted. */
export function addProduct(
  items: readonly CartItem[],
  product: Product,
): { items: CartItem[] } | { refusal: 'quantityLimit' | 'cartFull' } {
  const quantity = getQuantity(items, product.id) + 1;
  if (quantity > getQuantityLimit(product)) return { refusal: 'quantityLimit' };
  if (quantity > 1) return { items: updateItem(items, product.id, { quantity }) };
  if (items.length >= MAX_CART_ITEM_COUNT) return { refusal: 'cartFull' };

  const { id, price, currency, name, translations, images } = product;
  const item = {
    productId: id,
    quantity,
    unitPrice: price,
    currency,
    name,
    translations,
    image: images[0],
  };
  return { items: [...items, item] };
}

export function calculateLineTotal({ unitPrice, quantity }: PricedItem): string {
  return new Big(unitPrice).times(quantity).toFixed(MONEY_FRACTION_DIGITS);
}

export function calculateTotals(items: readonly PricedItem[], deliveryFee: string): Totals {
  const subtotal = items.reduce((sum, item) => sum.plus(calculateLineTotal(item)), new Big(0));
  return {
    subtotal: subtotal.toFixed(MONEY_FRACTION_DIGITS),
    deliveryFee,
    total: subtotal.plus(deliveryFee).toFixed(MONEY_FRACTION_DIGITS),
  };
}

import Big from 'big.js';
import { type CartItem, getQuantityLimit, MAX_QUANTITY } from './cart';
import type { Product } from './product';

export interface CartProblem {
  kind: 'unavailable' | 'soldOut' | 'shortfall' | 'priceChanged';
  /** The change to the item that resolves the problem. */
  resolution: Partial<CartItem>;
}

/** An item of the cart, with what the shop's current product says about it. */
export interface CartLine {
  /** The product's id. */
  id: string;
  item: CartItem;
  problem: CartProblem | null;
  quantityLimit: number;
}

/** Compares `item` with `product` as it is now, which is null if the shop withdrew it. */
export function findCartProblem(item: CartItem, product: Product | null): CartProblem | null {
  if (!product) return { kind: 'unavailable', resolution: { quantity: 0 } };
  const { stock, price, currency } = product;
  if (stock === 0) return { kind: 'soldOut', resolution: { quantity: 0 } };
  if (stock < item.quantity) return { kind: 'shortfall', resolution: { quantity: stock } };
  if (currency !== item.currency || !new Big(price).eq(item.unitPrice))
    return { kind: 'priceChanged', resolution: { unitPrice: price, currency } };
  return null;
}

/** `product` is undefined until it has loaded. The server then checks the item with the order. */
export function createCartLine(item: CartItem, product: Product | null | undefined): CartLine {
  return {
    id: item.productId,
    item,
    problem: product === undefined ? null : findCartProblem(item, product),
    quantityLimit: product ? getQuantityLimit(product) : MAX_QUANTITY,
  };
}

export {
  addProduct,
  calculateLineTotal,
  calculateTotals,
  type CartItem,
  cartItemSchema,
  countUnits,
  getQuantity,
  getQuantityLimit,
  MAX_CART_ITEM_COUNT,
  type Totals,
  updateItem,
} from './cart';
export { type CartLine, type CartProblem, createCartLine, findCartProblem } from './cart-problem';
export { type Checkout, checkoutSchema } from './checkout';
export { createTimeline, isOrderOpen, type OrderStatus } from './order-timeline';
export {
  CATEGORIES,
  type Category,
  getProductDescription,
  getProductName,
  LOW_STOCK_THRESHOLD,
  type Product,
} from './product';
export {
  MAX_ADDRESS_LENGTH,
  MAX_RECIPIENT_NAME_LENGTH,
  type Recipient,
  recipientDraftSchema,
  recipientSchema,
} from './recipient';

export * from './cart';
export * from './cart-problem';
export * from './checkout';
export * from './order-timeline';
export * from './product';
export * from './recipient';

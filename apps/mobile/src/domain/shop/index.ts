export * from './cart';
export * from './cart-problem';
export * from './order-timeline';
export * from './product';
export * from './recipient';

export { CartScreen } from './cart/cart-screen';
export { ProductScreen } from './catalog/product-screen';
export { ShopScreen } from './catalog/shop-screen';
export { CheckoutScreen } from './checkout/checkout-screen';
export { OrderConfirmationScreen } from './orders/order-confirmation-screen';
export { OrderScreen } from './orders/order-screen';
export { OrdersScreen } from './orders/orders-screen';
export { invalidateShop } from './queries';

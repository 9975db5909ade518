export { OrderConfirmationScreen as default } from '../../features/shop';

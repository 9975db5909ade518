import { router } from 'expo-router';

export function returnToShop(): void {
  router.dismissTo('/shop');
}

export function openProduct(productId: string): void {
  router.push(`/products/${productId}`);
}

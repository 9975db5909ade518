import type { Schemas } from '@islamic-all-one/api-client';

export type Category = Schemas['ShopAdminProduct']['category'];

export const CATEGORY_LABELS: Record<Category, string> = {
  tasbih: 'Digital tasbih',
  attar: 'Attar',
  premium: 'Premium',
  essentials: 'Essentials',
};

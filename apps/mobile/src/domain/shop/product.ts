import type { Language } from '../language';

export const CATEGORIES = ['tasbih', 'attar', 'premium', 'essentials'] as const;
export type Category = (typeof CATEGORIES)[number];

/** At or below this stock, the shopper sees how many are left. */
export const LOW_STOCK_THRESHOLD = 5;

export interface ProductText {
  name: string;
  description: string;
}

export interface TranslatedName {
  name: string;
  translations: Partial<Record<Language, { name: string }>>;
}

export interface Product extends ProductText {
  id: string;
  category: Category;
  translations: Partial<Record<Language, ProductText>>;
  /** A decimal string. */
  price: string;
  currency: string;
  /** Paths on the API server. */
  images: string[];
  stock: number;
}

/** An empty translation counts as missing. */
export function getProductName({ name, translations }: TranslatedName, language: Language): string {
  return translations[language]?.name || name;
}

export function getProductDescription(product: Product, language: Language): string {
  return product.translations[language]?.description || product.description;
}

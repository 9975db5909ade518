import type { Schemas } from '@islamic-all-one/api-client';
import { z } from 'zod';
import { amountSchema, createValidator } from '../../ui/form-errors';
import { TRANSLATED_LANGUAGES } from '../../ui/languages';

export type Product = Schemas['ShopAdminProduct'];
/** The number field holds a string while it is empty. */
export type ProductValues = Omit<Schemas['ShopNewProduct'], 'stock'> & { stock: number | string };

const MAX_STOCK = 1_000_000;
const STOCK_MESSAGE = 'Enter a whole number from 0 to 1,000,000.';

const nameSchema = z.string().trim().max(120, 'Use at most 120 characters.');
const descriptionSchema = z.string().trim().max(2000, 'Use at most 2,000 characters.');

export const validateProduct = createValidator(
  z.object({
    name: nameSchema.min(1, 'Enter a name.'),
    description: descriptionSchema,
    sku: z
      .string()
      .trim()
      .regex(
        /^[A-Za-z0-9][A-Za-z0-9._-]{0,39}$/,
        'Use up to 40 Latin letters, digits, dots, hyphens or underscores.',
      ),
    price: amountSchema.refine((price) => Number(price) > 0, 'Enter a price above 0.'),
    stock: z.int(STOCK_MESSAGE).min(0, STOCK_MESSAGE).max(MAX_STOCK, STOCK_MESSAGE),
    translations: z.record(
      z.string(),
      z.object({ name: nameSchema, description: descriptionSchema }),
    ),
  }),
);

export function createProductValues(product?: Product): ProductValues {
  const {
    name = '',
    description = '',
    sku = '',
    category = 'essentials',
    price = '',
    stock = 0,
    images = [],
  } = product ?? {};
  const emptyTranslations = Object.fromEntries(
    TRANSLATED_LANGUAGES.map(({ code }) => [code, { name: '', description: '' }]),
  );
  return {
    name,
    description,
    sku,
    category,
    price,
    stock,
    images,
    translations: { ...emptyTranslations, ...product?.translations },
  };
}

export function convertToNewProduct(values: ProductValues): Schemas['ShopNewProduct'] {
  const translations = Object.entries(values.translations)
    .map(
      ([code, text]) =>
        [code, { name: text.name.trim(), description: text.description.trim() }] as const,
    )
    .filter(([, text]) => text.name || text.description);
  return {
    ...values,
    name: values.name.trim(),
    description: values.description.trim(),
    sku: values.sku.trim(),
    price: values.price.trim(),
    stock: Number(values.stock),
    translations: Object.fromEntries(translations),
  };
}

/** Sends the stock as a difference from `loaded`, so that sales made since then are kept. */
export function convertToProductUpdate(
  values: ProductValues,
  loaded: Product,
): Schemas['ShopProductUpdate'] {
  const { stock, ...fields } = convertToNewProduct(values);
  return { ...fields, version: loaded.version, stockChange: stock - loaded.stock };
}

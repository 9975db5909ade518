import { readData } from '@islamic-all-one/api-client';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { useShopSettings } from '../../api/use-shop-settings';
import { showSuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { ProductForm } from './product-form';
import {
  convertToNewProduct,
  createProductValues,
  type ProductValues,
  validateProduct,
} from './product-values';
import { showSkuError } from './show-sku-error';

export function NewProductPage(): ReactNode {
  const navigate = useNavigate();
  const currency = useShopSettings().data?.currency;
  const form = useForm({ initialValues: createProductValues(), validate: validateProduct });
  const create = useMutation({
    mutationFn: (values: ProductValues) =>
      readData(api.POST('/admin/products', { body: convertToNewProduct(values) })),
    onSuccess({ id }) {
      showSuccess('The product is on sale.');
      void navigate(`/products/${id}`, { replace: true });
    },
    onError: (error) => showSkuError(form, error),
  });

  return (
    <Page title="New product" parent={{ label: 'Products', path: '/products' }}>
      <ProductForm
        form={form}
        currency={currency}
        isSaving={create.isPending}
        onSave={create.mutate}
      />
    </Page>
  );
}

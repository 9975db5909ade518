import { hasErrorCode, readData } from '@islamic-all-one/api-client';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/client';
import { ConflictAlert } from '../../ui/conflict-alert';
import { showSuccess } from '../../ui/notify';
import { ProductForm } from './product-form';
import {
  convertToProductUpdate,
  createProductValues,
  type Product,
  validateProduct,
} from './product-values';
import { showSkuError } from './show-sku-error';

/** `latest` follows the server. The form stays on the product that it loaded until it saves. */
export function ProductEditor({ latest }: { latest: Product }): ReactNode {
  const [loaded, setLoaded] = useState(latest);
  const form = useForm({ initialValues: createProductValues(latest), validate: validateProduct });
  const { stockChange } = convertToProductUpdate(form.values, loaded);

  function loadProduct(product: Product): void {
    setLoaded(product);
    form.setInitialValues(createProductValues(product));
    form.reset();
  }

  const save = useMutation({
    mutationFn(version: number) {
      const body = convertToProductUpdate(form.getValues(), { ...loaded, version });
      return readData(
        api.PUT('/admin/products/{id}', { params: { path: { id: loaded.id } }, body }),
      );
    },
    meta: { showsConflictInline: true },
    onSuccess(product) {
      loadProduct(product);
      showSuccess('The product is saved.');
    },
    onError: (error) => showSkuError(form, error),
  });

  return (
    <>
      {hasErrorCode(save.error, 'version_conflict') && (
        <ConflictAlert
          note={`The stock is now ${latest.stock}, and saving yours would make it ${latest.stock + stockChange}.`}
          onOverwrite={() => save.mutate(latest.version)}
          onLoadLatest={() => {
            loadProduct(latest);
            save.reset();
          }}
        />
      )}
      <ProductForm
        form={form}
        currency={latest.currency}
        isSaving={save.isPending}
        onSave={() => save.mutate(loaded.version)}
      />
    </>
  );
}

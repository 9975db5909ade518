import { hasErrorCode } from '@islamic-all-one/api-client';
import type { UseFormReturnType } from '@mantine/form';
import { focusFirstInvalidField } from '../../ui/form-errors';
import type { ProductValues } from './product-values';

/** Marks the product code's field if `error` says that another product has it. */
export function showSkuError(form: UseFormReturnType<ProductValues>, error: Error): void {
  if (!hasErrorCode(error, 'sku_taken')) return;
  form.setFieldError('sku', 'Enter a code that no other product has.');
  focusFirstInvalidField();
}

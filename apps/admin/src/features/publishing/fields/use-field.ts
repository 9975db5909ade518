import type { UseFormReturnType } from '@mantine/form';
import { createContext, use } from 'react';
import type { FieldErrors } from '../../../ui/form-errors';
import { type ContentDocument, REQUIRED_MESSAGE } from '../document';

export const DocumentContext = createContext<{
  form: UseFormReturnType<ContentDocument>;
  errors: FieldErrors;
} | null>(null);

interface Field<Value> {
  value: Value | undefined;
  setValue(value: Value | undefined): void;
  /** Returns the error of the field, or of its property `key`. */
  getError(key?: string): string | undefined;
  /** True if the field or anything inside it has an error. */
  hasErrors: boolean;
}

/** Binds to the document's value at `path`, whose parent must exist. */
export function useField<Value>(path: string, isOptional = false): Field<Value> {
  const context = use(DocumentContext);
  if (!context) throw new Error(`useField("${path}") must be called inside DocumentContext`);
  const { form, errors } = context;
  const errorPaths = Object.keys(errors);

  function getError(key?: string): string | undefined {
    const fieldPath = key ? `${path}.${key}` : path;
    // An object that is wholly blank has one error, which stands for each of its required fields.
    const isInsideMissingObject = errorPaths.some(
      (errorPath) =>
        fieldPath.startsWith(`${errorPath}.`) && errors[errorPath] === REQUIRED_MESSAGE,
    );
    return (
      errors[fieldPath] ?? (isInsideMissingObject && !isOptional ? REQUIRED_MESSAGE : undefined)
    );
  }

  return {
    value: form.getInputProps(path).value,
    setValue: (value) => form.setFieldValue(path, value),
    getError,
    hasErrors: errorPaths.some((errorPath) => `${errorPath}.`.startsWith(`${path}.`)),
  };
}

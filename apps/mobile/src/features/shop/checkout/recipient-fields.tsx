import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import {
  MAX_ADDRESS_LENGTH,
  MAX_RECIPIENT_NAME_LENGTH,
  type Recipient,
} from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { TextField, type TextFieldProps } from '../../../ui';

export function RecipientFields({ form }: { form: UseFormReturn<Recipient> }): ReactNode {
  const { t } = useLocalization();

  const renderField = (name: keyof Recipient, inputProps: Partial<TextFieldProps>): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          label={t(`shop.checkout.${name}`)}
          value={field.value}
          error={fieldState.error && t(`shop.checkout.errors.${name}`)}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );

  return (
    <>
      {renderField('name', {
        autoComplete: 'name',
        autoCapitalize: 'words',
        maxLength: MAX_RECIPIENT_NAME_LENGTH,
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus('phone'),
      })}
      {renderField('phone', {
        autoComplete: 'tel',
        inputMode: 'tel',
        direction: 'ltr',
        hint: t('shop.checkout.phoneHint'),
      })}
      {renderField('address', {
        autoComplete: 'street-address',
        multiline: true,
        maxLength: MAX_ADDRESS_LENGTH,
        placeholder: t('shop.checkout.addressPlaceholder'),
      })}
    </>
  );
}

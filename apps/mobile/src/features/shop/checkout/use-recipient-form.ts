import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type Recipient, recipientSchema } from '../../../domain/shop';
import { recipientValue, useStore } from '../../../store';
import { useSession } from '../../account';

/** Stores each change, so that neither leaving the screen nor a restart loses what was typed. */
export function useRecipientForm(): UseFormReturn<Recipient> {
  const store = useStore();
  const name = useSession()?.displayName ?? '';
  const form = useForm<Recipient>({
    resolver: zodResolver(recipientSchema),
    defaultValues: store.getValue(recipientValue) ?? { name, phone: '', address: '' },
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => store.setValue(recipientValue, values),
      }),
    [form, store],
  );
  return form;
}

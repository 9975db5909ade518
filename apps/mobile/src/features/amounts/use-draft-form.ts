import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import { useStore, type ValueDefinition } from '../../store';

interface DraftFormOptions<Texts, Draft> {
  definition: ValueDefinition<Draft>;
  schema: z.ZodType<Draft, Texts>;
  formatDraft(draft: Draft): Texts & DefaultValues<Texts>;
}

export interface DraftForm<Texts extends FieldValues, Draft> {
  form: UseFormReturn<Texts, unknown, Draft>;
  /** The parsed fields, or null while any is invalid. */
  draft: Draft | null;
  clearDraft(): void;
}

/**
 * A form that saves each valid change, so that it survives the app being killed. It stores numbers
 * rather than text, because "10.000" means another amount after a change of language.
 */
export function useDraftForm<Texts extends FieldValues, Draft extends FieldValues>({
  definition,
  schema,
  formatDraft,
}: DraftFormOptions<Texts, Draft>): DraftForm<Texts, Draft> {
  const store = useStore();
  const form = useForm<Texts, unknown, Draft>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: formatDraft(store.getValue(definition)),
  });
  const draft = schema.safeParse(useWatch({ control: form.control })).data ?? null;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const { data } = schema.safeParse(values);
          if (data) store.setValue(definition, data);
        },
      }),
    [form, schema, store, definition],
  );

  return { form, draft, clearDraft: () => form.reset(formatDraft(definition.defaultValue)) };
}

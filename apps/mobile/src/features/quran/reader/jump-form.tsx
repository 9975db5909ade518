import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { parseAyahNumber } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { Button, TextField, useRunAction } from '../../../ui';

interface JumpFormProps {
  ayahCount: number;
  onSubmit(ayah: number): void;
}

export function JumpForm({ ayahCount, onSubmit }: JumpFormProps): ReactNode {
  const { t } = useLocalization();
  const runAction = useRunAction();
  const ayahSchema = z
    .string()
    .transform((text) => parseAyahNumber(text, ayahCount))
    .pipe(z.int());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ ayah: ayahSchema })),
    defaultValues: { ayah: '' },
  });
  const submitForm = (): void => runAction(handleSubmit(({ ayah }) => onSubmit(ayah)));
  const hint = t('quran.reader.jumpHint', { first: 1, last: ayahCount });
  return (
    <>
      <Controller
        control={control}
        name="ayah"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            label={t('quran.reader.ayahNumber')}
            inputMode="numeric"
            enterKeyHint="go"
            value={field.value}
            hint={hint}
            error={fieldState.invalid ? hint : undefined}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Button label={t('quran.reader.go')} onPress={submitForm} />
    </>
  );
}

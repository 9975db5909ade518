import { readData } from '@islamic-all-one/api-client';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import { describeError } from '../../api/describe-error';
import { createValidator } from '../../ui/form-errors';

const codeSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the email.'),
});

interface CodeFormProps {
  email: string;
  onRestart(): void;
}

export function CodeForm({ email, onRestart }: CodeFormProps): ReactNode {
  const form = useForm({ initialValues: { code: '' }, validate: createValidator(codeSchema) });
  const signIn = useMutation({
    mutationFn: (code: string) =>
      readData(api.POST('/auth/console-session', { body: { email, code } })),
    meta: { showsErrorInline: true },
    onError: (error) => form.setFieldError('code', describeError(error)),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => signIn.mutate(code.trim()))}>
      <Stack>
        <Text c="dimmed" size="sm" className="user-text">
          We sent a code to {email}. It works for 10 minutes.
        </Text>
        <TextInput
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          autoFocus
          {...form.getInputProps('code')}
        />
        <Button type="submit" size="md" loading={signIn.isPending}>
          Sign in
        </Button>
        <Button variant="subtle" px={0} onClick={onRestart}>
          Change the address or get a new code
        </Button>
      </Stack>
    </form>
  );
}

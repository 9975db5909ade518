import { readData } from '@islamic-all-one/api-client';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import { describeError } from '../../api/describe-error';
import { createValidator } from '../../ui/form-errors';
import { CodeForm } from './code-form';

const emailSchema = z.object({
  email: z.string().trim().includes('@', 'Enter your email address.'),
});

export function SignInForm(): ReactNode {
  const form = useForm({ initialValues: { email: '' }, validate: createValidator(emailSchema) });
  const requestCode = useMutation({
    mutationFn: (email: string) =>
      readData(api.POST('/auth/request-code', { body: { email, language: 'en' } })),
    meta: { showsErrorInline: true },
    onError: (error) => form.setFieldError('email', describeError(error)),
  });

  if (requestCode.isSuccess)
    return <CodeForm email={requestCode.variables} onRestart={requestCode.reset} />;
  return (
    <form noValidate onSubmit={form.onSubmit(({ email }) => requestCode.mutate(email.trim()))}>
      <Stack>
        <Text c="dimmed" size="sm">
          We’ll email you a six-digit code.
        </Text>
        <TextInput
          label="Email address"
          type="email"
          autoComplete="email"
          size="md"
          autoFocus
          {...form.getInputProps('email')}
        />
        <Button type="submit" size="md" loading={requestCode.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { requestCode } from '../../tasks/session';
import { Button, Screen, TextField } from '../../ui';
import { useRunRequest } from '../api';
import { StepIntro } from './step-intro';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const runRequest = useRunRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  function submitForm(): void {
    if (formState.isSubmitting) return;
    runRequest(
      handleSubmit(async ({ email }) => {
        await requestCode({ services, store }, { email, language });
        onCodeSent(email);
      }),
    );
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.email.send')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepIntro
        icon={EnvelopeSimpleIcon}
        title={t('account.email.title')}
        message={t('account.benefit')}
      />
      <TextField
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        error={fieldState.error && t('account.apiErrors.invalid_email')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        placeholder="name@example.com"
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
    </Screen>
  );
}

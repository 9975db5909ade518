import { hasErrorCode } from '@islamic-all-one/api-client';
import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { type ReactNode, useState } from 'react';
import { type Profile, SIGN_IN_CODE_LENGTH } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { signIn } from '../../tasks/session';
import { Button, Screen, Text } from '../../ui';
import { useDescribeError, useShowError } from '../api';
import { CodeField } from './code-field';
import { ResendButton } from './resend-button';
import { StepIntro } from './step-intro';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(user: Profile): void;
}

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, 'incorrect_code', 'code_expired');
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const describeError = useDescribeError();
  const showError = useShowError();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (completeCode: string) =>
      signIn({ services, store }, { email, code: completeCode, language }),
    onError(error) {
      showError(error);
      if (isCodeRefused(error)) setCode('');
    },
  });

  // This onSuccess, unlike the mutation's own, is skipped if the user has left the screen.
  const verifyCode = (completeCode: string): void =>
    verification.mutate(completeCode, { onSuccess: onSignedIn });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <StepIntro
        icon={EnvelopeSimpleOpenIcon}
        title={t('account.code.title')}
        message={t('account.code.message')}
        email={email}
      />
      <CodeField code={code} isInvalid={isCodeRefused(verification.error)} onChange={changeCode} />
      {verification.error && (
        <Text role="alert" variant="label" color="danger" align="center">
          {describeError(verification.error)}
        </Text>
      )}
      <ResendButton email={email} onSent={verification.reset} />
      <Button variant="plain" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import type { Profile } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { navigateBack } from '../../ui';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';

/** Asks for an email address, then its code, then a name if the account has none. */
export function SignInScreen(): ReactNode {
  const { t } = useLocalization();
  const { toaster } = useServices();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [email, setEmail] = useState('');

  function finishSignIn(): void {
    toaster.showSuccess(t('account.signedIn'));
    navigateBack();
  }

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function handleSignedIn(user: Profile): void {
    if (user.displayName || user.isSuspended) finishSignIn();
    else setStep('name');
  }

  if (step === 'email') return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
  if (step === 'name') return <NameStep onDone={finishSignIn} />;
  return (
    <CodeStep email={email} onChangeEmail={() => setStep('email')} onSignedIn={handleSignedIn} />
  );
}

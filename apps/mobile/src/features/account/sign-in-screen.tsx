import { type ReactNode, useState } from 'react';
import { isCodeUnexpired, type Profile } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { codeRequestValue, useStore } from '../../store';
import { navigateBack } from '../../ui';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';

type Step = { name: 'email' | 'code'; email: string } | { name: 'name' };

/** Asks for an email address, then its code, then a name if the account has none. */
export function SignInScreen(): ReactNode {
  const { t } = useLocalization();
  const { clock, toaster } = useServices();
  const store = useStore();
  // Android can end the app while the user reads the email, so a code that was sent is resumed.
  const [step, setStep] = useState<Step>(() => {
    const request = store.getValue(codeRequestValue);
    const canResume = request !== null && isCodeUnexpired(request, clock.getNow());
    return { name: canResume ? 'code' : 'email', email: request?.email ?? '' };
  });

  function finishSignIn(): void {
    toaster.showSuccess(t('account.signedIn'));
    navigateBack();
  }

  function handleSignedIn(user: Profile): void {
    if (user.displayName || user.isSuspended) finishSignIn();
    else setStep({ name: 'name' });
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
          onSignedIn={handleSignedIn}
        />
      );
    case 'name':
      return <NameStep onDone={finishSignIn} />;
  }
}

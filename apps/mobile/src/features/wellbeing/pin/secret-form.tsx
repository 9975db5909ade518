import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { MINUTE_MS } from '../../../domain/time';
import { normalizeRecoveryCode, parsePin } from '../../../domain/wellbeing';
import { useLocalization } from '../../../i18n';
import { verifySecret } from '../../../tasks/wellbeing-pin';
import { Button, TextField, useRunAction } from '../../../ui';
import { useWellbeingServices } from '../queries';
import { PIN_INPUT_PROPS } from './pin-input-props';

const RECOVERY_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: 24,
  direction: 'ltr',
} as const;

interface SecretFormProps {
  kind: 'pin' | 'recoveryCode';
  onAccepted(): void;
}

export function SecretForm({ kind, onAccepted }: SecretFormProps): ReactNode {
  const { t } = useLocalization();
  const services = useWellbeingServices();
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const secret = kind === 'pin' ? parsePin(text) : normalizeRecoveryCode(text);
  const {
    data: result,
    isPending,
    mutateAsync,
  } = useMutation({
    mutationFn: (typedSecret: string) => verifySecret(services, `${kind}Hash`, typedSecret),
  });

  const submitSecret = (): void => {
    if (!secret || isPending) return;
    runAction(() =>
      mutateAsync(secret, {
        onSuccess: (outcome) => (outcome.kind === 'accepted' ? onAccepted() : setText('')),
      }),
    );
  };

  const describeFailure = (): string | undefined => {
    if (result?.kind === 'rejected')
      return t('wellbeing.pin.wrong', { attempts: result.remainingAttemptCount });
    if (result?.kind === 'locked')
      return t('wellbeing.pin.locked', { minutes: Math.ceil(result.remainingMs / MINUTE_MS) });
    return undefined;
  };

  return (
    <>
      <TextField
        {...(kind === 'pin' ? PIN_INPUT_PROPS : RECOVERY_INPUT_PROPS)}
        autoFocus
        label={t(`wellbeing.pin.labels.${kind}`)}
        hint={kind === 'recoveryCode' ? t('wellbeing.pin.recoveryHint') : undefined}
        error={describeFailure()}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitSecret}
      />
      <Button
        label={t('common.continue')}
        isDisabled={!secret}
        isLoading={isPending}
        onPress={submitSecret}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { type ReactNode, useState } from 'react';
import { normalizeRecoveryCode, parsePin } from '../../../domain/wellbeing';
import { useLocalization } from '../../../i18n';
import { verifySecret } from '../../../tasks/wellbeing-pin';
import { Banner, Button, TextField, useRunAction } from '../../../ui';
import { usePinRecord, useWellbeingServices } from '../queries';
import { PIN_INPUT_PROPS } from './pin-input-props';
import { useRemainingLockMinutes } from './use-remaining-lock-minutes';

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
  const { refetch: reloadRecord } = usePinRecord();
  const lockMinutes = useRemainingLockMinutes();
  const [text, setText] = useState('');
  const secret = kind === 'pin' ? parsePin(text) : normalizeRecoveryCode(text);
  const {
    data: result,
    isPending,
    mutateAsync,
  } = useMutation({
    mutationFn: (typedSecret: string) => verifySecret(services, `${kind}Hash`, typedSecret),
    onSettled: () => reloadRecord(),
  });

  const submitSecret = (): void => {
    if (!secret || isPending) return;
    runAction(() =>
      mutateAsync(secret, {
        onSuccess: (outcome) => (outcome.kind === 'accepted' ? onAccepted() : setText('')),
      }),
    );
  };

  if (lockMinutes > 0) {
    const message = t('wellbeing.pin.locked', { minutes: lockMinutes });
    return <Banner tone="danger" icon={LockIcon} message={message} />;
  }
  const error =
    result?.kind === 'rejected'
      ? t('wellbeing.pin.wrong', { attempts: result.remainingAttemptCount })
      : undefined;

  return (
    <>
      <TextField
        {...(kind === 'pin' ? PIN_INPUT_PROPS : RECOVERY_INPUT_PROPS)}
        autoFocus
        label={t(`wellbeing.pin.labels.${kind}`)}
        hint={kind === 'recoveryCode' ? t('wellbeing.pin.recoveryHint') : undefined}
        error={error}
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

import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../../i18n';
import { Button, Sheet, useRunAction } from '../../../ui';
import { usePinRecord } from '../queries';
import { NewPinForm } from './new-pin-form';
import { PinContext } from './pin-context';
import { SecretForm } from './secret-form';

interface PinRequest {
  step: 'enter' | 'recover' | 'create';
  /** Null when the request is to change the PIN itself. */
  action: (() => void) | null;
}

/** Each change asks again: a parent may hand the phone back at any moment. */
export function PinProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const { refetch: reloadRecord } = usePinRecord();
  const runAction = useRunAction();
  const [request, setRequest] = useState<PinRequest | null>(null);

  const openRequest = (action: PinRequest['action']): void =>
    runAction(async () => {
      // A failed read must not count as "no PIN", or anyone could set a new one.
      const { data: record } = await reloadRecord({ throwOnError: true });
      setRequest({ step: record === null ? 'create' : 'enter', action });
    });
  const goToStep = (step: PinRequest['step']): void =>
    setRequest((current) => current && { ...current, step });
  const finishRequest = (): void => {
    setRequest(null);
    void reloadRecord();
    request?.action?.();
  };

  return (
    <PinContext value={{ requirePin: openRequest, changePin: () => openRequest(null) }}>
      {children}
      {request && (
        <Sheet
          title={t(`wellbeing.pin.titles.${request.step}`)}
          isOpen
          onClose={() => setRequest(null)}
        >
          {request.step === 'enter' && (
            <>
              <SecretForm
                kind="pin"
                onAccepted={request.action ? finishRequest : () => goToStep('create')}
              />
              <Button
                variant="plain"
                label={t('wellbeing.pin.forgot')}
                onPress={() => goToStep('recover')}
              />
            </>
          )}
          {request.step === 'recover' && (
            <SecretForm kind="recoveryCode" onAccepted={() => goToStep('create')} />
          )}
          {request.step === 'create' && <NewPinForm onSaved={finishRequest} />}
        </Sheet>
      )}
    </PinContext>
  );
}

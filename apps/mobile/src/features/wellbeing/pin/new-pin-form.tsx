import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { parsePin } from '../../../domain/wellbeing';
import { useLocalization } from '../../../i18n';
import { createPinRecord, savePinRecord } from '../../../tasks/wellbeing-pin';
import { Button, FeatureCard, Text, TextField, useRunAction } from '../../../ui';
import { useWellbeingServices } from '../queries';
import { PIN_INPUT_PROPS } from './pin-input-props';

/** The PIN takes effect only once the user has confirmed that they hold its recovery code. */
export function NewPinForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useLocalization();
  const services = useWellbeingServices();
  const runAction = useRunAction();
  const [pinText, setPinText] = useState('');
  const [repeatedText, setRepeatedText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const {
    data: created,
    isPending,
    mutateAsync,
  } = useMutation({ mutationFn: (pin: string) => createPinRecord(services, pin), gcTime: 0 });
  const pin = parsePin(pinText);
  const isRepeated = parsePin(repeatedText) === pin;

  if (created) {
    return (
      <>
        <Text color="textMuted">{t('wellbeing.pin.recoveryMessage')}</Text>
        <FeatureCard>
          <Text variant="label" color="gold" align="center">
            {t('wellbeing.pin.labels.recoveryCode')}
          </Text>
          <Text
            variant="title"
            color="onImage"
            align="center"
            language="en"
            direction="ltr"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ fontSize: 24 }}
          >
            {created.recoveryCode}
          </Text>
        </FeatureCard>
        <Button
          label={t('wellbeing.pin.recoverySaved')}
          onPress={() => runAction(() => savePinRecord(services, created.record).then(onSaved))}
        />
      </>
    );
  }

  return (
    <>
      <Text color="textMuted">{t('wellbeing.pin.purpose')}</Text>
      <TextField
        {...PIN_INPUT_PROPS}
        autoFocus
        label={t('wellbeing.pin.labels.newPin')}
        error={hasSubmitted && !pin ? t('wellbeing.pin.invalid') : undefined}
        value={pinText}
        onChangeText={setPinText}
      />
      <TextField
        {...PIN_INPUT_PROPS}
        label={t('wellbeing.pin.labels.repeatedPin')}
        error={hasSubmitted && pin && !isRepeated ? t('wellbeing.pin.mismatch') : undefined}
        value={repeatedText}
        onChangeText={setRepeatedText}
      />
      <Button
        label={t('common.continue')}
        isLoading={isPending}
        onPress={() => {
          setHasSubmitted(true);
          if (pin && isRepeated) runAction(() => mutateAsync(pin));
        }}
      />
    </>
  );
}

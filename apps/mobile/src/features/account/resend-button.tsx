import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { SECOND_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useNow, useServices } from '../../services';
import { Button, MIN_TOUCH_SIZE, Row, Text } from '../../ui';
import { useShowError } from '../api';

const RESEND_DELAY_SECONDS = 60;

export function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { t, language } = useLocalization();
  const { authClient, toaster } = useServices();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const resending = useMutation({
    mutationFn: () => authClient.requestCode(email, language),
    onError: useShowError(),
    onSuccess() {
      setSentAt(now);
      toaster.showSuccess(t('account.code.resent'));
      onSent();
    },
  });

  const seconds = RESEND_DELAY_SECONDS - (now.getTime() - sentAt.getTime()) / SECOND_MS;
  if (seconds > 0) {
    return (
      <Row style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}>
        <Text role="timer" color="textMuted" align="center" isTabular style={{ flexShrink: 1 }}>
          {t('account.code.resendIn', { seconds })}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      variant="secondary"
      label={t('account.code.resend')}
      isLoading={resending.isPending}
      onPress={() => resending.mutate()}
    />
  );
}

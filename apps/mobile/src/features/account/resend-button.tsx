import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { countSecondsUntilResend } from '../../domain/account';
import { SECOND_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useNow, useServices } from '../../services';
import { codeRequestValue, useStore, useValue } from '../../store';
import { requestCode } from '../../tasks/session';
import { Button, MIN_TOUCH_SIZE, Row, Text } from '../../ui';
import { useShowError } from '../api';

export function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const now = useNow(SECOND_MS);
  const request = useValue(codeRequestValue);
  const resending = useMutation({
    mutationFn: () => requestCode({ services, store }, { email, language }),
    onError: useShowError(),
    onSuccess() {
      services.toaster.showSuccess(t('account.code.resent'));
      onSent();
    },
  });

  const seconds = request ? countSecondsUntilResend(request, now) : 0;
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

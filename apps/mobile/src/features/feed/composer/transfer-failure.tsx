import { ApiError } from '@islamic-all-one/api-client';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useEffect } from 'react';
import { MediaRejectedError } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Banner } from '../../../ui';
import { useDescribeError } from '../../api';
import type { TransferPhase } from './use-transfer';

export function TransferFailure({
  phase,
  error,
}: {
  phase: TransferPhase;
  error: unknown;
}): ReactNode {
  const { t } = useLocalization();
  const { errorReporter } = useServices();
  const describeError = useDescribeError();

  useEffect(() => {
    const isExpected = error instanceof ApiError || error instanceof MediaRejectedError;
    if (!isExpected) errorReporter.reportError(error);
  }, [error, errorReporter]);

  const rejection = error instanceof MediaRejectedError ? error.rejection : 'unreadable';
  const texts =
    phase === 'uploading'
      ? { title: t('feed.composer.failedTitle'), message: describeError(error) }
      : { message: t(`feed.rejection.${rejection}`) };
  return <Banner tone="danger" icon={WarningCircleIcon} {...texts} />;
}

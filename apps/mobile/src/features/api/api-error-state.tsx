import { hasErrorCode, OFFLINE_CODE } from '@islamic-all-one/api-client';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ErrorState, StateView } from '../../ui';
import { useDescribeError } from './use-describe-error';

interface ApiErrorStateProps {
  error: unknown;
  /** Replaces the general text of the offline state. */
  offlineMessage?: string;
  onRetry(): void;
}

/** The retry state of a screen whose request failed. */
export function ApiErrorState({ error, offlineMessage, onRetry }: ApiErrorStateProps): ReactNode {
  const { t } = useLocalization();
  const describeError = useDescribeError();
  if (!hasErrorCode(error, OFFLINE_CODE)) {
    return <ErrorState message={describeError(error)} onRetry={onRetry} />;
  }
  return (
    <StateView
      icon={CloudSlashIcon}
      title={t('api.offline.title')}
      message={offlineMessage ?? t('api.offline.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

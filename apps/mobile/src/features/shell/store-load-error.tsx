import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { NewerFormatError } from '../../store';
import { ErrorState } from '../../ui';

export function StoreLoadError({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useLocalization();
  const messageKey = error instanceof NewerFormatError ? 'newerFormatMessage' : 'loadFailedMessage';
  return (
    <ErrorState
      title={t('common.store.loadFailedTitle')}
      message={t(`common.store.${messageKey}`)}
      onRetry={onRetry}
    />
  );
}

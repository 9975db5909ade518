import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { StateView } from './state-view';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={WarningCircleIcon}
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

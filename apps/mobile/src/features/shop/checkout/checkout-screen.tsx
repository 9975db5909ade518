import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListSkeleton, Screen } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { ApiErrorState } from '../../api';
import { useShopSettings } from '../queries';
import { CheckoutForm } from './checkout-form';

export function CheckoutScreen(): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  const settingsQuery = useShopSettings();

  if (user && settingsQuery.data) return <CheckoutForm settings={settingsQuery.data} />;

  const renderContent = (): ReactNode => {
    if (!user) return <SignInNeeded message={t('shop.checkout.signInMessage')} />;
    if (!settingsQuery.isError) return <ListSkeleton rowCount={4} />;
    return (
      <ApiErrorState error={settingsQuery.error} onRetry={() => void settingsQuery.refetch()} />
    );
  };
  return <Screen title={t('shop.checkout.title')}>{renderContent()}</Screen>;
}

import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { PendingOrderBanner } from '../cart/pending-order-banner';
import { OrderList } from './order-list';

export function OrdersScreen(): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  return (
    <Screen title={t('shop.orders.title')} isScrollable={!user}>
      <PendingOrderBanner />
      {user ? <OrderList /> : <SignInNeeded message={t('shop.orders.signInMessage')} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { OrderList } from './order-list';

export function OrdersScreen(): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  return (
    <Screen title={t('shop.orders.title')} isScrollable={!user}>
      {user ? <OrderList /> : <SignInNeeded message={t('shop.orders.signInMessage')} />}
    </Screen>
  );
}

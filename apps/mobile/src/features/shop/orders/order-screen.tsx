import { router, useLocalSearchParams } from 'expo-router';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListSkeleton, Screen, StateView } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { ApiErrorState } from '../../api';
import { useOrder } from '../queries';
import { CancelOrderButton } from './cancel-order-button';
import { OrderDetails } from './order-details';

export function OrderScreen(): ReactNode {
  const { t } = useLocalization();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const user = useSession();
  const query = useOrder(orderId);
  const order = user ? query.data : undefined;

  const renderContent = (): ReactNode => {
    if (!user) return <SignInNeeded message={t('shop.orders.signInMessage')} />;
    if (order) return <OrderDetails order={order} />;
    if (order === null) {
      return (
        <StateView
          icon={PackageIcon}
          title={t('shop.orders.notFoundTitle')}
          message={t('shop.orders.notFoundMessage')}
          action={{ label: t('shop.orders.title'), onPress: () => router.dismissTo('/orders') }}
        />
      );
    }
    if (query.isError)
      return <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <ListSkeleton />;
  };

  return (
    <Screen
      title={order ? t('shop.orders.number', { number: order.number }) : t('shop.orders.order')}
      footer={order?.status === 'placed' && <CancelOrderButton orderId={order.id} />}
    >
      {renderContent()}
    </Screen>
  );
}

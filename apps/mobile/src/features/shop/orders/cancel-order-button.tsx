import { readData } from '@islamic-all-one/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, useRunAction } from '../../../ui';
import { useShowError } from '../../api';
import { cacheOrder, invalidateShop } from '../queries';

export function CancelOrderButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useLocalization();
  const { api, dialogs } = useServices();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const cancellation = useMutation({
    mutationFn: () =>
      readData(api.POST('/orders/{id}/cancel', { params: { path: { id: orderId } } })),
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError: useShowError(),
    onSettled: () => void invalidateShop(queryClient),
  });

  const confirmCancellation = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('shop.orders.cancelTitle'),
      message: t('shop.orders.cancelMessage'),
      confirmLabel: t('shop.orders.cancel'),
      cancelLabel: t('shop.orders.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  };

  return (
    <Button
      variant="danger"
      label={t('shop.orders.cancel')}
      isLoading={cancellation.isPending}
      onPress={() => runAction(confirmCancellation)}
    />
  );
}

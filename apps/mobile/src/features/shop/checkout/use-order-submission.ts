import { hasErrorCode } from '@islamic-all-one/api-client';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { Checkout } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import { type SubmissionResult, submitOrder } from '../../../tasks/submit-order';
import { useDescribeError, useShowError } from '../../api';
import { returnToShop } from '../navigation';
import { cacheOrder, invalidateShop } from '../queries';

const MUTATION_KEY = ['submitOrder'];

interface OrderSubmission {
  /** True on every screen while any of them submits. */
  isSubmitting: boolean;
  submitCheckout(checkout: Checkout): void;
}

/** Going back from `href` leads to the shop, not to the checkout. */
function finishCheckout(href: Href): void {
  returnToShop();
  router.push(href);
}

/** Navigates to where each result is shown. `onRefusal` receives a message for the user. */
export function useOrderSubmission(onRefusal: (message: string) => void): OrderSubmission {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const describeError = useDescribeError();
  const showError = useShowError();
  const isSubmitting = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

  const handleResult = async (result: SubmissionResult): Promise<void> => {
    switch (result.kind) {
      case 'placed':
        services.haptics.playSuccess();
        cacheOrder(queryClient, result.order);
        finishCheckout(`/order-confirmation/${result.order.id}`);
        void invalidateShop(queryClient);
        return;
      case 'alreadyPlaced':
        services.toaster.showSuccess(t('shop.checkout.alreadyPlaced'));
        return finishCheckout('/orders');
      case 'unknown':
        showError(result.error);
        return router.dismissTo('/cart');
      case 'notSaved':
        return onRefusal(t('shop.checkout.notSaved'));
      case 'refused':
        // The reloaded products flag the cart's items, and the reloaded settings correct the fee.
        await invalidateShop(queryClient);
        if (!hasErrorCode(result.error, 'cart_outdated'))
          return onRefusal(describeError(result.error));
        showError(result.error);
        return router.dismissTo('/cart');
    }
  };

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (checkout: Checkout) => submitOrder({ services, store }, checkout),
    onSuccess: handleResult,
    onError: showError,
  });

  return {
    isSubmitting,
    submitCheckout(checkout) {
      // A second tap can arrive before the button renders as busy.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(checkout);
    },
  };
}

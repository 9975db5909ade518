import { hasErrorCode } from '@islamic-all-one/api-client';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { type Href, router, useNavigation } from 'expo-router';
import type { Checkout } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import { type SubmissionResult, submitOrder } from '../../../tasks/submit-order';
import { useDescribeError, useShowError } from '../../api';
import { returnToShop } from '../navigation';
import { cacheOrder, invalidateShop, reloadCartData } from '../queries';

const MUTATION_KEY = ['submitOrder'];

interface OrderSubmission {
  /** True on every screen while any of them submits. */
  isSubmitting: boolean;
  submitCheckout(checkout: Checkout): void;
}

/** Navigates to where each result is shown. `onRefusal` shows a message in place of a toast. */
export function useOrderSubmission(onRefusal?: (message: string) => void): OrderSubmission {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const describeError = useDescribeError();
  const showError = useShowError();
  const isSubmitting = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

  // The user may have left while the request ran, and then stays where they are.
  const finishCheckout = (href: Href): void => {
    if (!navigation.isFocused()) return;
    returnToShop();
    router.push(href);
  };
  const returnToCart = (error: unknown): void => {
    showError(error);
    if (navigation.isFocused()) router.dismissTo('/cart');
  };
  const showRefusal = (message: string): void => {
    if (onRefusal && navigation.isFocused()) onRefusal(message);
    else services.toaster.showError(message);
  };

  const handleResult = async (result: SubmissionResult): Promise<void> => {
    switch (result.kind) {
      case 'placed':
        services.haptics.playSuccess();
        if (!navigation.isFocused()) services.toaster.showSuccess(t('shop.confirmation.title'));
        cacheOrder(queryClient, result.order);
        void invalidateShop(queryClient);
        return finishCheckout(`/order-confirmation/${result.order.id}`);
      case 'alreadyPlaced':
        services.toaster.showSuccess(t('shop.checkout.alreadyPlaced'));
        return finishCheckout('/orders');
      case 'unknown':
        return returnToCart(result.error);
      case 'notSaved':
        return showRefusal(t('shop.checkout.notSaved'));
      case 'refused':
        await reloadCartData(queryClient);
        return hasErrorCode(result.error, 'cart_outdated')
          ? returnToCart(result.error)
          : showRefusal(describeError(result.error));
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

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import {
  buyPremium,
  checkPurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
  restorePremium,
} from '../../tasks/billing/purchase';
import { useStoreName } from './use-store-name';

export interface PurchaseActions {
  /** Takes a product id. */
  purchase: UseMutationResult<PurchaseOutcome, Error, string>;
  restore: UseMutationResult<RestoreOutcome, Error, void>;
  /** Like `restore`, but never asks for the store's password. */
  recheck: UseMutationResult<RestoreOutcome, Error, void>;
}

export function usePurchaseActions(): PurchaseActions {
  const { t } = useLocalization();
  const services = useServices();
  const context = { services, store: useStore() };
  const storeName = useStoreName();
  const { errorReporter, haptics, toaster } = services;

  const purchase = useMutation({
    mutationFn: (productId: string) => buyPremium(context, productId),
    onSuccess(outcome) {
      if (outcome === 'unlocked') haptics.playSuccess();
    },
    onError: (error) => errorReporter.reportError(error),
  });

  const checkOptions = {
    onSuccess(outcome: RestoreOutcome): void {
      if (outcome === 'cancelled') return;
      purchase.reset();
      if (outcome === 'unlocked') toaster.showSuccess(t('billing.restored'));
      else if (outcome === 'none') toaster.showError(t('billing.nothingToRestore'));
      else toaster.showError(t(`billing.problems.${outcome}.title`));
    },
    onError(error: Error): void {
      errorReporter.reportError(error);
      toaster.showError(t('billing.unavailable.title', { storeName }));
    },
  };
  const restore = useMutation({ ...checkOptions, mutationFn: () => restorePremium(context) });
  const recheck = useMutation<RestoreOutcome>({
    ...checkOptions,
    mutationFn: () => checkPurchases(context),
  });

  return { purchase, restore, recheck };
}

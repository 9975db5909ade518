import type { ReactNode } from 'react';
import type { PlanOffer } from '../../domain/entitlement';
import { useLocalization } from '../../i18n';
import { Button, Text } from '../../ui';
import type { PurchaseActions } from './use-purchase-actions';

interface OfferFooterProps {
  offer: PlanOffer;
  actions: PurchaseActions;
}

/** The price stays beside the button, because a small screen has the plans out of view. */
export function OfferFooter({
  offer,
  actions: { purchase, restore },
}: OfferFooterProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      {(purchase.isError || purchase.data === 'none') && (
        <Text role="alert" variant="label" weight="medium" color="danger" align="center">
          {t('billing.failed')}
        </Text>
      )}
      {purchase.data === 'cancelled' && (
        <Text role="status" variant="label" weight="medium" color="accent" align="center">
          {t('billing.cancelled')}
        </Text>
      )}
      <Button
        label={t(`billing.plans.${offer.period}.subscribe`, { price: offer.displayPrice })}
        isLoading={purchase.isPending}
        isDisabled={restore.isPending}
        onPress={() => purchase.mutate(offer.productId)}
      />
    </>
  );
}

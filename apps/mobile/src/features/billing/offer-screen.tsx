import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { entitlementValue, useValue } from '../../store';
import { Banner, Screen, useRunAction } from '../../ui';
import { BenefitList } from './benefit-list';
import { OfferFooter } from './offer-footer';
import { PlanList } from './plan-list';
import { PremiumHero } from './premium-hero';
import { SubscriptionTerms } from './subscription-terms';
import { usePlanOffers } from './use-plan-offers';
import type { PurchaseActions } from './use-purchase-actions';
import { useStoreName } from './use-store-name';

interface OfferScreenProps {
  isReceiptRejected: boolean;
  actions: PurchaseActions;
}

export function OfferScreen({ isReceiptRejected, actions }: OfferScreenProps): ReactNode {
  const { t } = useLocalization();
  const { billingClient } = useServices();
  const runAction = useRunAction();
  const storeName = useStoreName();
  const endedEntitlement = useValue(entitlementValue);
  const offersQuery = usePlanOffers();
  const [productId, setProductId] = useState(endedEntitlement?.productId);
  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find((offer) => offer.productId === productId) ?? offers[0];

  return (
    <Screen
      title={t('billing.title')}
      footer={selectedOffer && <OfferFooter offer={selectedOffer} actions={actions} />}
    >
      {isReceiptRejected && (
        <Banner
          tone="danger"
          icon={WarningIcon}
          title={t('billing.problems.rejected.title')}
          message={t('billing.problems.rejected.message', { storeName })}
          actions={[{ label: t('billing.recheck'), onPress: actions.recheck.mutate }]}
        />
      )}
      {endedEntitlement && !isReceiptRejected && (
        <Banner
          title={t('billing.ended.title')}
          message={t('billing.ended.message', { storeName })}
          actions={[
            {
              label: t('billing.manage'),
              onPress: () =>
                runAction(() => billingClient.openSubscriptionSettings(endedEntitlement.productId)),
            },
          ]}
        />
      )}
      <PremiumHero
        icon={CrownSimpleIcon}
        title={t('billing.offer.title')}
        message={t('billing.offer.message')}
      />
      <BenefitList />
      <PlanList
        offersQuery={offersQuery}
        selectedProductId={selectedOffer?.productId}
        onSelect={setProductId}
      />
      <SubscriptionTerms actions={actions} />
    </Screen>
  );
}

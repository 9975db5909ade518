import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { PREMIUM_PLANS } from '../../domain/entitlement';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { entitlementValue, useValue } from '../../store';
import { ListCard, ListRow, Screen, useRunAction } from '../../ui';
import { BenefitList } from './benefit-list';
import { PremiumHero } from './premium-hero';
import { SubscriptionTerms } from './subscription-terms';
import { useExpiryText } from './use-expiry-text';
import type { PurchaseActions } from './use-purchase-actions';
import { useStoreName } from './use-store-name';

export function ActiveScreen({ actions }: { actions: PurchaseActions }): ReactNode {
  const { t, joinDetails } = useLocalization();
  const { billingClient } = useServices();
  const runAction = useRunAction();
  const storeName = useStoreName();
  const expiryText = useExpiryText();
  const productId = useValue(entitlementValue)?.productId;
  const plan = PREMIUM_PLANS.find((candidate) => candidate.productId === productId);

  return (
    <Screen title={t('billing.title')}>
      <PremiumHero
        icon={SealCheckIcon}
        title={t('billing.active.title')}
        message={joinDetails(plan && t(`billing.plans.${plan.period}.name`), expiryText)}
      />
      <BenefitList isUnlocked />
      {productId !== undefined && (
        <ListCard>
          <ListRow
            icon={CreditCardIcon}
            title={t('billing.manage')}
            subtitle={t('billing.manageHint', { storeName })}
            onPress={() => runAction(() => billingClient.openSubscriptionSettings(productId))}
          />
        </ListCard>
      )}
      <SubscriptionTerms actions={actions} />
    </Screen>
  );
}

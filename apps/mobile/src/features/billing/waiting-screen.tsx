import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Button, Screen } from '../../ui';
import { BenefitList } from './benefit-list';
import { PremiumHero } from './premium-hero';
import { SubscriptionTerms } from './subscription-terms';
import type { PurchaseActions } from './use-purchase-actions';
import { useStoreName } from './use-store-name';

const ICONS = { pending: HourglassMediumIcon, unverified: CloudSlashIcon };

interface WaitingScreenProps {
  problem: keyof typeof ICONS;
  actions: PurchaseActions;
}

/** Shown while a purchase awaits its payment or its verification. */
export function WaitingScreen({ problem, actions }: WaitingScreenProps): ReactNode {
  const { t } = useLocalization();
  const storeName = useStoreName();
  const { isPending, mutate } = actions.recheck;
  return (
    <Screen
      title={t('billing.title')}
      footer={<Button label={t('billing.recheck')} isLoading={isPending} onPress={mutate} />}
    >
      <PremiumHero
        icon={ICONS[problem]}
        title={t(`billing.problems.${problem}.title`)}
        message={t(`billing.problems.${problem}.message`, { storeName })}
      />
      <BenefitList />
      <SubscriptionTerms actions={actions} />
    </Screen>
  );
}

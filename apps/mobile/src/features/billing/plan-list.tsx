import type { UseQueryResult } from '@tanstack/react-query';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PlanOffer, PREMIUM_PLANS } from '../../domain/entitlement';
import { useLocalization } from '../../i18n';
import { Banner, RADIUS, Skeleton, SPACING } from '../../ui';
import { PLAN_OPTION_HEIGHT, PlanOption } from './plan-option';
import { useStoreName } from './use-store-name';

interface PlanListProps {
  offersQuery: UseQueryResult<PlanOffer[]>;
  selectedProductId: string | undefined;
  onSelect(productId: string): void;
}

export function PlanList({ offersQuery, selectedProductId, onSelect }: PlanListProps): ReactNode {
  const { t } = useLocalization();
  const storeName = useStoreName();
  const { data: offers = [], isFetching, refetch } = offersQuery;

  if (offers.length === 0 && isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
        {PREMIUM_PLANS.map(({ productId }) => (
          <Skeleton key={productId} height={PLAN_OPTION_HEIGHT} radius={RADIUS.button} />
        ))}
      </View>
    );
  }
  if (offers.length === 0) {
    return (
      <Banner
        icon={StorefrontIcon}
        title={t('billing.unavailable.title', { storeName })}
        message={t('billing.unavailable.message')}
        actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('billing.planGroup')} style={styles.list}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.productId}
          offer={offer}
          isSelected={offer.productId === selectedProductId}
          onSelect={() => onSelect(offer.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

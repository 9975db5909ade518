import { useLocalSearchParams } from 'expo-router';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { RADIUS, Screen, Skeleton, SPACING, StateView } from '../../../ui';
import { ApiErrorState } from '../../api';
import { CartButton } from '../cart/cart-button';
import { returnToShop } from '../navigation';
import { useProduct } from '../queries';
import { ProductActions } from './product-actions';
import { ProductDetails } from './product-details';

export function ProductScreen(): ReactNode {
  const { t } = useLocalization();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const query = useProduct(productId);
  const product = query.data;

  const renderContent = (): ReactNode => {
    if (product) return <ProductDetails product={product} />;
    if (product === null) {
      return (
        <StateView
          icon={StorefrontIcon}
          title={t('shop.product.goneTitle')}
          message={t('shop.product.goneMessage')}
          action={{ label: t('shop.browse'), onPress: returnToShop }}
        />
      );
    }
    if (query.isError)
      return <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={{ gap: SPACING.lg }}
      >
        <Skeleton height={320} radius={RADIUS.card} />
        <Skeleton width="70%" height={22} />
        <Skeleton width="35%" height={28} />
      </View>
    );
  };

  return (
    <Screen
      title={product ? t(`shop.categories.${product.category}`) : t('shop.product.title')}
      actions={<CartButton />}
      footer={product && <ProductActions product={product} />}
    >
      {renderContent()}
    </Screen>
  );
}

import { LegendList } from '@legendapp/list/react-native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Icon, Row, SPACING, StateView, Text } from '../../../ui';
import { ApiErrorState } from '../../api';
import { PageFooter } from '../page-footer';
import { type ProductFilter, useProducts } from '../queries';
import { usePagedList } from '../use-paged-list';
import { ProductCard } from './product-card';
import { ProductGridSkeleton } from './product-grid-skeleton';

const ESTIMATED_ROW_HEIGHT = 290;
const CELL_PADDING = SPACING.md / 2;

interface ProductGridProps {
  filter: ProductFilter;
  onClearFilter(): void;
}

export function ProductGrid({ filter, onClearFilter }: ProductGridProps): ReactNode {
  const { t } = useLocalization();
  const query = useProducts(filter);
  const listProps = usePagedList(query);

  if (query.isPending) return <ProductGridSkeleton />;
  if (!query.data)
    return <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />;

  const emptyState =
    filter.category || filter.search ? (
      <StateView
        icon={MagnifyingGlassIcon}
        title={t('shop.catalog.noMatchTitle')}
        message={t('shop.catalog.noMatchMessage')}
        action={{ label: t('shop.catalog.showAll'), onPress: onClearFilter }}
      />
    ) : (
      <StateView
        icon={StorefrontIcon}
        title={t('shop.catalog.emptyTitle')}
        message={t('shop.catalog.emptyMessage')}
      />
    );

  return (
    <LegendList
      {...listProps}
      testID="product-grid"
      data={query.data}
      numColumns={2}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProductCard product={item} />
        </View>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <PageFooter query={query}>
          {query.data.length > 0 && (
            <Row style={styles.paymentNote}>
              <Icon icon={TruckIcon} size={18} color="textMuted" isDirectional />
              <Text variant="label" color="textMuted">
                {t('shop.cashOnDelivery')}
              </Text>
            </Row>
          )}
        </PageFooter>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
  paymentNote: { justifyContent: 'center', paddingBottom: SPACING.lg },
});

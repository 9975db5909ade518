import { LegendList } from '@legendapp/list/react-native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Icon, LIST_DRAW_DISTANCE, Row, SPACING, StateView, Text } from '../../../ui';
import { ApiErrorState, PageFooter, usePagedList } from '../../api';
import { PendingOrderBanner } from '../cart/pending-order-banner';
import { ListState } from '../list-state';
import { type ProductFilter, useProducts } from '../queries';
import { ProductCard } from './product-card';
import { ProductGridSkeleton } from './product-grid-skeleton';

const ESTIMATED_ROW_HEIGHT = 270;
const COLUMN_COUNT = 2;

/** A flex row mirrors in Arabic and gives its cards one height; LegendList's columns do neither. */
function splitIntoRows(products: Product[]): Product[][] {
  return Array.from({ length: Math.ceil(products.length / COLUMN_COUNT) }, (_, rowIndex) =>
    products.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

interface ProductGridProps {
  filter: ProductFilter;
  onClearFilter(): void;
}

export function ProductGrid({ filter, onClearFilter }: ProductGridProps): ReactNode {
  const { t } = useLocalization();
  const query = useProducts(filter);
  const listProps = usePagedList(query);
  const rows = useMemo(() => splitIntoRows(query.data ?? []), [query.data]);

  if (query.isPending) return <ProductGridSkeleton />;
  if (!query.data) {
    return (
      <ListState>
        <PendingOrderBanner />
        <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />
      </ListState>
    );
  }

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
      data={rows}
      recycleItems
      drawDistance={LIST_DRAW_DISTANCE}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyExtractor={(row) => row.map((product) => product.id).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, index) => (
            <View key={index} style={styles.cell}>
              {row[index] && <ProductCard product={row[index]} />}
            </View>
          ))}
        </View>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<PendingOrderBanner />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <PageFooter query={query}>
          {query.data.length > 0 && (
            <Row style={styles.paymentNote}>
              <Icon icon={TruckIcon} size={18} color="textMuted" isDirectional />
              <Text variant="label" color="textMuted" style={{ flexShrink: 1 }}>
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
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  cell: { flex: 1 },
  paymentNote: { justifyContent: 'center', paddingBottom: SPACING.lg },
});

import { LegendList } from '@legendapp/list/react-native';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { ListSkeleton, SPACING, StateView } from '../../../ui';
import { ApiErrorState, PageFooter, usePagedList } from '../../api';
import { ListState } from '../list-state';
import { returnToShop } from '../navigation';
import { useOrders } from '../queries';
import { OrderCard } from './order-card';

const ESTIMATED_ROW_HEIGHT = 176;

export function OrderList(): ReactNode {
  const { t } = useLocalization();
  const query = useOrders();
  const listProps = usePagedList(query);

  if (query.isPending) return <ListSkeleton />;
  if (!query.data) {
    return (
      <ListState>
        <ApiErrorState error={query.error} onRetry={() => void query.refetch()} />
      </ListState>
    );
  }
  if (query.data.length === 0) {
    return (
      <ListState>
        <StateView
          icon={PackageIcon}
          title={t('shop.orders.emptyTitle')}
          message={t('shop.orders.emptyMessage')}
          action={{ label: t('shop.browse'), onPress: returnToShop }}
        />
      </ListState>
    );
  }
  return (
    <LegendList
      {...listProps}
      testID="order-list"
      data={query.data}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <OrderCard order={item} />
        </View>
      )}
      ListFooterComponent={<PageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

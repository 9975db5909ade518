import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartItem, CartLine } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Banner, SPACING } from '../../../ui';
import { CartItemCard } from './cart-item-card';
import { CartTotals } from './cart-totals';

const ESTIMATED_ROW_HEIGHT = 126;

interface CartItemListProps {
  lines: CartLine[];
  hasProblems: boolean;
  onChangeItem(item: CartItem, changes: Partial<CartItem>): void;
}

export function CartItemList({ lines, hasProblems, onChangeItem }: CartItemListProps): ReactNode {
  const { t, direction } = useLocalization();
  return (
    <LegendList
      testID="cart-list"
      rtl={direction === 'rtl'}
      data={lines}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyExtractor={({ item }) => item.productId}
      renderItem={({ item: line }) => (
        <View style={styles.row}>
          <CartItemCard {...line} onChange={(changes) => onChangeItem(line.item, changes)} />
        </View>
      )}
      ListHeaderComponent={
        hasProblems ? (
          <View style={styles.row}>
            <Banner title={t('shop.cart.changedTitle')} message={t('shop.cart.changedMessage')} />
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.row}>
          <CartTotals items={lines.map(({ item }) => item)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

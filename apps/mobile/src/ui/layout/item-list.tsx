import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { LIST_DRAW_DISTANCE, SPACING } from '../theme/tokens';
import { CardSlice } from './card-slice';
import { Deferred } from './deferred';

interface ItemListProps<Item> {
  items: readonly Item[];
  estimatedItemHeight: number;
  renderItem(item: Item, index: number): ReactNode;
  /** `cards` leaves a gap after each item, and `grouped` draws them as the rows of one card. */
  variant?: 'cards' | 'grouped' | 'plain';
  /** The list returns to its top when this changes. */
  filterKey?: string;
  emptyState?: ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A list that mounts only the rows near the screen, for a `Screen` that is not scrollable. */
export function ItemList<Item extends { id: string | number }>({
  items,
  estimatedItemHeight,
  renderItem,
  variant = 'cards',
  filterKey,
  emptyState,
  header,
  footer,
}: ItemListProps<Item>): ReactNode {
  const { direction } = useLocalization();

  function renderRow({ item, index }: { item: Item; index: number }): ReactNode {
    const content = renderItem(item, index);
    return (
      <View style={[styles.gutters, variant === 'cards' && styles.gap]}>
        {variant === 'grouped' ? (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            {content}
          </CardSlice>
        ) : (
          content
        )}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  // The list has no rows until it is measured, so the screen need not wait for it.
  return (
    <Deferred>
      <LegendList
        key={filterKey}
        testID="item-list"
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={renderRow}
        // Without it, a row renders again only when its item changes.
        extraData={renderItem}
        estimatedItemSize={estimatedItemHeight}
        drawDistance={LIST_DRAW_DISTANCE}
        recycleItems={false}
        rtl={direction === 'rtl'}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={[styles.gutters, styles.header]}>{header}</View>}
        ListFooterComponent={<View style={[styles.gutters, styles.gap]}>{footer}</View>}
        style={styles.list}
      />
    </Deferred>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  gutters: { paddingHorizontal: SPACING.lg },
  gap: { paddingBottom: SPACING.md },
  header: { paddingTop: SPACING.xs },
  empty: { flexGrow: 1 },
});

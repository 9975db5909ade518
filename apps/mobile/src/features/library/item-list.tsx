import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { SPACING } from '../../ui';

interface ItemListProps<Item> {
  items: readonly Item[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  estimatedItemHeight: number;
  renderItem(item: Item): ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ItemList<Item extends { id: string }>({
  items,
  filterKey,
  estimatedItemHeight,
  renderItem,
  emptyState,
  header,
  footer,
}: ItemListProps<Item>): ReactNode {
  const { direction } = useLocalization();
  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <LegendList
      key={filterKey}
      testID="library-list"
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      estimatedItemSize={estimatedItemHeight}
      recycleItems={false}
      rtl={direction === 'rtl'}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: SPACING.lg },
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  empty: { flexGrow: 1 },
});

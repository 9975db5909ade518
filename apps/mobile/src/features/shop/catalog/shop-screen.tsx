import { router } from 'expo-router';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { ChipGroup, IconButton, Screen, SearchField, SPACING } from '../../../ui';
import { CartButton } from '../cart/cart-button';
import { ProductGrid } from './product-grid';
import { useDebouncedValue } from './use-debounced-value';

const SEARCH_DELAY_MS = 250;
const FILTERS = ['all', ...CATEGORIES] as const;

export function ShopScreen(): ReactNode {
  const { t } = useLocalization();
  const [category, setCategory] = useState<Category | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const clearFilter = (): void => {
    setCategory('all');
    setSearchText('');
  };

  return (
    <Screen
      title={t('common.tabs.shop')}
      isTabRoot
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={PackageIcon}
            label={t('shop.orders.title')}
            onPress={() => router.push('/orders')}
          />
          <CartButton />
        </>
      }
    >
      <View style={styles.filters}>
        <SearchField label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
        <ChipGroup<Category | 'all'>
          label={t('shop.category')}
          options={FILTERS.map((value) => ({ value, label: t(`shop.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      </View>
      {/* The key starts each result list at its top. */}
      <ProductGrid
        key={`${category} ${search}`}
        filter={{
          category: category === 'all' ? undefined : category,
          search: search || undefined,
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});

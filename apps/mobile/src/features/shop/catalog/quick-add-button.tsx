import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProductName, getQuantity, type Product } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Icon, RADIUS, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { useCart } from '../cart/use-cart';

/** Adds one unit, and shows how many the cart holds. */
export function QuickAddButton({ product }: { product: Product }): ReactNode {
  const { t, language, formatDigits } = useLocalization();
  const { colors } = useTheme();
  const cart = useCart();
  const name = getProductName(product, language);
  const quantity = getQuantity(cart.items, product.id);
  const isInCart = quantity > 0;
  return (
    <Touchable
      label={
        isInCart
          ? t('shop.product.addAnother', { name, quantity })
          : t('shop.product.addNamed', { name })
      }
      onPress={() => cart.addProduct(product)}
      style={styles.target}
    >
      <View
        style={[styles.tile, { backgroundColor: isInCart ? colors.primary : colors.primarySubtle }]}
      >
        {isInCart ? (
          <Text weight="semibold" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {formatDigits(quantity)}
          </Text>
        ) : (
          <Icon icon={PlusIcon} size={20} color="primary" weight="bold" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: SPACING.xs },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});

import { router } from 'expo-router';
import { HandbagIcon } from 'phosphor-react-native/src/icons/Handbag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countUnits } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { cartValue, useValue } from '../../../store';
import { IconButton, RADIUS, SPACING, Text, useTheme } from '../../../ui';

export function CartButton(): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { colors } = useTheme();
  const unitCount = countUnits(useValue(cartValue).items);
  return (
    <View>
      <IconButton
        icon={HandbagIcon}
        label={t('shop.cart.open', { items: t('shop.itemCount', { count: unitCount }) })}
        onPress={() => router.navigate('/cart')}
      />
      {unitCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="caption" weight="semibold" color="onPrimary" allowFontScaling={false}>
            {formatDigits(unitCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});

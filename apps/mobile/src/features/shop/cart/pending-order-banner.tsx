import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { pendingCheckoutValue, useValue } from '../../../store';
import { Banner, SPACING } from '../../../ui';

/** Leads to the cart while the result of an order is unknown. It sits above a list. */
export function PendingOrderBanner(): ReactNode {
  const { t } = useLocalization();
  if (useValue(pendingCheckoutValue) === null) return null;
  return (
    <View style={styles.container}>
      <Banner
        icon={CloudSlashIcon}
        message={t('shop.pending.title')}
        actions={[{ label: t('shop.product.viewCart'), onPress: () => router.navigate('/cart') }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

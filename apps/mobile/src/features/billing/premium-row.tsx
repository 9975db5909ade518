import { router } from 'expo-router';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListRow } from '../../ui';
import { useEntitlement } from './use-entitlement';
import { useExpiryText } from './use-expiry-text';

/** The row in Settings that opens the Premium screen. */
export function PremiumRow(): ReactNode {
  const { t } = useLocalization();
  const { isPremium } = useEntitlement();
  const expiryText = useExpiryText();
  return (
    <ListRow
      icon={CrownSimpleIcon}
      tone="accent"
      title={t('billing.title')}
      subtitle={isPremium ? expiryText : t('billing.rowHint')}
      onPress={() => router.push('/premium')}
    />
  );
}

import { useLocalization } from '../../i18n';
import { useServices } from '../../services';

/** Returns "App Store" or "Google Play". */
export function useStoreName(): string {
  const { t } = useLocalization();
  return t(`billing.stores.${useServices().billingClient.storeName}`);
}

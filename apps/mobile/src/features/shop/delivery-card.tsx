import Big from 'big.js';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListCard, ListRow } from '../../ui';
import { useShopSettings } from './queries';
import { useFormatPrice } from './use-format-price';

/** How the shop takes payment and, once that has loaded, where and for what fee it delivers. */
export function DeliveryCard(): ReactNode {
  const { t, language } = useLocalization();
  const formatPrice = useFormatPrice();
  const settings = useShopSettings().data;
  const area = settings?.deliveryAreaTranslations[language] || settings?.deliveryArea;
  return (
    <ListCard>
      <ListRow
        icon={MoneyIcon}
        title={t('shop.cashOnDelivery')}
        subtitle={t('shop.delivery.payOnArrival')}
      />
      {settings && (
        <ListRow
          icon={TruckIcon}
          title={
            new Big(settings.deliveryFee).eq(0)
              ? t('shop.delivery.free')
              : t('shop.delivery.fee', {
                  fee: formatPrice(settings.deliveryFee, settings.currency),
                })
          }
          subtitle={area && t('shop.delivery.area', { area })}
        />
      )}
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { useShopSettings } from '../../api/use-shop-settings';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { DeliveryForm } from './delivery-form';

export function DeliveryPage(): ReactNode {
  const query = useShopSettings();
  return (
    <Page
      title="Delivery"
      description="Shoppers see these at the checkout. Orders already placed keep their fee."
    >
      <QueryView query={query}>{(latest) => <DeliveryForm latest={latest} />}</QueryView>
    </Page>
  );
}

import { Anchor, Button, Grid, Stack, Text } from '@mantine/core';
import { PrinterIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link, useLocation, useParams } from 'react-router';
import { formatDateTime } from '../../ui/format';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { Fulfilment } from './fulfilment';
import { useOrder } from './order';
import { OrderHistory } from './order-history';
import { OrderItems } from './order-items';
import { StatusBadge } from './status-badge';

export function OrderPage(): ReactNode {
  const { id = '' } = useParams();
  const { state } = useLocation();
  const query = useOrder(id);
  const { data } = query;

  return (
    <Page
      title={data ? `Order #${data.number}` : 'Order'}
      description={data && `Placed on ${formatDateTime(data.createdAt)} · Cash on delivery`}
      parent={{ label: 'Orders', path: '/orders' }}
      badge={data && <StatusBadge status={data.status} />}
      actions={
        data && (
          <Button
            component={Link}
            to="packing-slip"
            state={state}
            variant="default"
            leftSection={<PrinterIcon />}
          >
            Packing slip
          </Button>
        )
      }
    >
      <QueryView query={query}>
        {(order) => (
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <Stack>
                <Fulfilment key={order.id} order={order} />
                <OrderItems order={order} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Stack>
                <Section title="Deliver to">
                  {order.name ? (
                    <Stack gap={4} fz="sm" className="user-text">
                      <Text inherit fw={600} dir="auto">
                        {order.name}
                      </Text>
                      <Text inherit dir="auto">
                        {order.address}
                      </Text>
                      <Anchor href={`tel:${order.phone}`} w="fit-content">
                        {order.phone}
                      </Anchor>
                    </Stack>
                  ) : (
                    <Text size="sm" c="dimmed">
                      The shopper deleted their account, and these details with it.
                    </Text>
                  )}
                </Section>
                <OrderHistory order={order} />
              </Stack>
            </Grid.Col>
          </Grid>
        )}
      </QueryView>
    </Page>
  );
}

import { Button, Container, Group } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { CaretLeftIcon, PrinterIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link, useLocation, useParams } from 'react-router';
import { QueryView } from '../../ui/query-view';
import { useOrder } from './order';
import { PackingSlip } from './packing-slip';
import classes from './packing-slip.module.css';

export function PackingSlipPage(): ReactNode {
  const { id = '' } = useParams();
  const { state } = useLocation();
  const query = useOrder(id);
  useDocumentTitle(`Packing slip ${query.data?.number ?? ''}`);

  return (
    <Container component="main" size={820} py="lg">
      <Group justify="space-between" mb="lg" className={classes.toolbar}>
        <Button
          component={Link}
          to={`/orders/${id}`}
          state={state}
          variant="default"
          leftSection={<CaretLeftIcon />}
        >
          Back to the order
        </Button>
        <Button leftSection={<PrinterIcon />} disabled={!query.data} onClick={() => print()}>
          Print
        </Button>
      </Group>
      <QueryView query={query}>{(order) => <PackingSlip order={order} />}</QueryView>
    </Container>
  );
}

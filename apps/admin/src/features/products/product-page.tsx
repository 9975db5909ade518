import { readData } from '@islamic-all-one/api-client';
import { Badge, Button } from '@mantine/core';
import { ArchiveIcon, ArrowCounterClockwiseIcon } from '@phosphor-icons/react';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { api } from '../../api/client';
import { showSuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { requestConfirmation } from '../../ui/request-confirmation';
import { ProductEditor } from './product-editor';

export function ProductPage(): ReactNode {
  const { id = '' } = useParams();
  const params = { path: { id } };
  // A form must start from current data, so nothing stays cached.
  const query = useQuery({
    queryKey: ['product', id],
    queryFn: () => readData(api.GET('/admin/products/{id}', { params })),
    gcTime: 0,
  });
  const archive = useMutation({
    mutationFn: () => readData(api.POST('/admin/products/{id}/archive', { params })),
    onSuccess: () => showSuccess('The product is archived.'),
  });
  const restore = useMutation({
    mutationFn: () => readData(api.POST('/admin/products/{id}/restore', { params })),
    onSuccess: () => showSuccess('The product is back on sale.'),
  });
  const product = query.data;

  function confirmArchive(): void {
    requestConfirmation({
      title: 'Archive this product?',
      message:
        'It leaves the shop at once. Its orders are kept, and you can put it back on sale later.',
      confirmLabel: 'Archive',
      onConfirm: () => archive.mutate(),
    });
  }

  return (
    <Page
      title={product?.name ?? 'Product'}
      parent={{ label: 'Products', path: '/products' }}
      badge={
        product &&
        (product.isArchived ? <Badge color="neutral">Archived</Badge> : <Badge>On sale</Badge>)
      }
      actions={
        product &&
        (product.isArchived ? (
          <Button
            variant="default"
            leftSection={<ArrowCounterClockwiseIcon />}
            loading={restore.isPending}
            onClick={() => restore.mutate()}
          >
            Put back on sale
          </Button>
        ) : (
          <Button
            variant="default"
            leftSection={<ArchiveIcon />}
            loading={archive.isPending}
            onClick={confirmArchive}
          >
            Archive
          </Button>
        ))
      }
    >
      <QueryView query={query}>
        {(latest) => <ProductEditor key={latest.id} latest={latest} />}
      </QueryView>
    </Page>
  );
}

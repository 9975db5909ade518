import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { RowLink } from '../../ui/row-link';
import { Thumbnail } from '../../ui/thumbnail';
import type { Product } from './product-values';

export function ProductLabel({ product }: { product: Product }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Thumbnail url={product.images[0]} />
      <RowLink to={`/products/${product.id}`}>{product.name}</RowLink>
    </Group>
  );
}

import { Anchor, Group } from '@mantine/core';
import { CaretLeftIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link, type Location, useLocation } from 'react-router';

export interface ParentLinkProps {
  label: string;
  path: string;
}

/** Returns to the filters and page from which a `RowLink` opened this page. */
export function ParentLink({ label, path }: ParentLinkProps): ReactNode {
  const origin: Location | undefined = useLocation().state?.origin;
  const listLocation = origin?.pathname === path ? origin : undefined;
  return (
    <Anchor
      component={Link}
      to={{ pathname: path, search: listLocation?.search }}
      state={listLocation?.state}
      fz="sm"
      fw={500}
      w="fit-content"
    >
      <Group component="span" gap={2}>
        <CaretLeftIcon size={14} weight="bold" />
        {label}
      </Group>
    </Anchor>
  );
}

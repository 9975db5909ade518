import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

/** A link that a click anywhere in its table row follows. `ParentLink` reads its state. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  const origin = useLocation();
  return (
    <Anchor
      component={Link}
      to={to}
      state={{ origin }}
      className="row-link"
      c="var(--mantine-color-text)"
      fw={600}
    >
      {children}
    </Anchor>
  );
}

import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** A link that a click anywhere in its table row follows. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  return (
    <Anchor component={Link} to={to} className="row-link" c="var(--mantine-color-text)" fw={600}>
      {children}
    </Anchor>
  );
}

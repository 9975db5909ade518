import { Button } from '@mantine/core';
import { SignpostIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <StateView
        icon={SignpostIcon}
        title="There’s nothing at this address"
        message="The link may be old or mistyped."
        action={
          <Button component={Link} to="/">
            Go to the overview
          </Button>
        }
      />
    </Page>
  );
}

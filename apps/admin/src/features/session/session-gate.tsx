import { Modal } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { PageLoader } from '../../ui/page-loader';
import { QueryView } from '../../ui/query-view';
import { SignInForm } from './sign-in-form';
import { SignInPage } from './sign-in-page';
import { useOperator } from './use-operator';

/** When a session ends, the page stays mounted behind the sign-in dialog, so that it keeps its edits. */
export function SessionGate(): ReactNode {
  const query = useOperator();
  const [hasSignedIn, setHasSignedIn] = useState(false);
  if (query.data && !hasSignedIn) setHasSignedIn(true);

  if (query.isPending) return <PageLoader />;
  if (!hasSignedIn) return <QueryView query={query}>{() => <SignInPage />}</QueryView>;
  return (
    <>
      <Outlet />
      <ScrollRestoration />
      <Modal
        opened={query.data === null}
        onClose={() => undefined}
        withCloseButton={false}
        overlayProps={{ blur: 12 }}
        zIndex={300}
        title="Sign in again to carry on"
      >
        <SignInForm />
      </Modal>
    </>
  );
}

import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Button } from '@mantine/core';
import { UsersThreeIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { formatDateTime } from '../../ui/format';
import { showSuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { requestConfirmation } from '../../ui/request-confirmation';
import { StateView } from '../../ui/state-view';
import { MemberLabel } from './member-label';

type Suspension = Schemas['FeedSuspension'];

export function SuspensionsPage(): ReactNode {
  const list = usePagedQuery(['suspensions'], (query) =>
    readData(api.GET('/admin/suspensions', { params: { query } })),
  );
  const lift = useMutation({
    mutationFn: ({ id }: Suspension) =>
      readData(api.DELETE('/admin/suspensions/{id}', { params: { path: { id } } })),
    onSuccess: (_, { email }) => showSuccess(`${email} is no longer suspended.`),
  });

  function confirmLift(suspension: Suspension): void {
    requestConfirmation({
      title: `Lift the suspension of ${suspension.email}?`,
      message: 'They can post, comment and order again at once.',
      confirmLabel: 'Lift suspension',
      isDestructive: false,
      onConfirm: () => lift.mutate(suspension),
    });
  }

  const columns: Column<Suspension>[] = [
    { header: 'Member', render: (suspension) => <MemberLabel member={suspension} /> },
    {
      header: 'Suspended on',
      narrowDisplay: 'labelled',
      render: ({ suspendedAt }) => formatDateTime(suspendedAt),
    },
    {
      header: 'Action',
      narrowDisplay: 'full-width',
      isRightAligned: true,
      render: (suspension) => (
        <Button variant="default" size="xs" onClick={() => confirmLift(suspension)}>
          Lift suspension
        </Button>
      ),
    },
  ];

  return (
    <Page
      title="Suspended users"
      description="A suspension follows the email address, so signing up again doesn’t lift it."
    >
      <PagedTable
        label="Suspended users"
        list={list}
        columns={columns}
        emptyView={
          <StateView
            icon={UsersThreeIcon}
            title="Nobody is suspended"
            message="To suspend someone, use Suspend user on a report about them."
          />
        }
      />
    </Page>
  );
}

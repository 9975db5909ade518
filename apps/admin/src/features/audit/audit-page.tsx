import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Anchor, Badge, Button, Code, Group, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { ClockCounterClockwiseIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { formatDateTime } from '../../ui/format';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { StateView } from '../../ui/state-view';
import { describeEntry } from './describe-entry';

type AuditEntry = Schemas['AdminAuditEntry'];

function showDetails(entry: AuditEntry): void {
  const { path, request, result } = entry;
  modals.open({
    title: describeEntry(entry).text,
    size: 'lg',
    children: (
      <Code block className="user-text">
        {JSON.stringify({ path, request, result }, null, 2)}
      </Code>
    ),
  });
}

function renderChange(entry: AuditEntry): ReactNode {
  const { text, path } = describeEntry(entry);
  return (
    <Group gap="xs">
      {path ? (
        <Anchor component={Link} to={path} fw={500}>
          {text}
        </Anchor>
      ) : (
        text
      )}
      {!entry.isConfirmed && <Badge color="accent">May not have finished</Badge>}
    </Group>
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'When',
    width: 190,
    render: ({ createdAt }) => (
      <Text inherit c="dimmed">
        {formatDateTime(createdAt)}
      </Text>
    ),
  },
  { header: 'Operator', render: ({ operatorEmail }) => operatorEmail || 'Deleted account' },
  { header: 'Change', render: renderChange },
  {
    header: 'Details',
    isRightAligned: true,
    render: (entry) => (
      <Button variant="subtle" size="compact-sm" onClick={() => showDetails(entry)}>
        View
      </Button>
    ),
  },
];

export function AuditPage(): ReactNode {
  const list = usePagedQuery(['audit-entries'], (query) =>
    readData(api.GET('/admin/audit-entries', { params: { query } })),
  );
  return (
    <Page title="Audit log" description="Every change that an operator makes, newest first.">
      <PagedTable
        label="Audit log"
        list={list}
        columns={COLUMNS}
        emptyView={
          <StateView
            icon={ClockCounterClockwiseIcon}
            title="No changes yet"
            message="Each change made in the console is recorded here."
          />
        }
      />
    </Page>
  );
}

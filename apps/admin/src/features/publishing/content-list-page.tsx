import { readData } from '@islamic-all-one/api-client';
import { Button, Text } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { type Page as ItemPage, usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { FilterTabs } from '../../ui/filter-tabs';
import { NoMatchView } from '../../ui/no-match-view';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';
import { SearchField } from '../../ui/search-field';
import { StateView } from '../../ui/state-view';
import { useFilters } from '../../ui/use-filters';
import { type ContentItem, fetchItems } from './content-api';
import {
  CONTENT_KINDS,
  type EditableKind,
  findBundledDocument,
  findLatestDocument,
} from './content-kinds';
import { ContentStatus } from './content-status';
import { createContentId } from './document';

interface ListQuery {
  search: string;
  isImported: boolean;
  cursor?: string;
  limit: number;
}

/** The server has only the changes to bundled items, so this list pages here. Its cursor is an index. */
async function fetchBundledPage(
  kind: EditableKind,
  { search, cursor, limit }: ListQuery,
): Promise<ItemPage<ContentItem>> {
  const matches = CONTENT_KINDS[kind].bundledDocuments.filter((document) =>
    JSON.stringify(document).toLowerCase().includes(search.toLowerCase()),
  );
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const items = await fetchItems(
    kind,
    matches.slice(startIndex, endIndex).map(({ id }) => id),
  );
  return { items, nextCursor: endIndex < matches.length ? String(endIndex) : undefined };
}

function fetchChangedPage(kind: EditableKind, query: ListQuery): Promise<ItemPage<ContentItem>> {
  return readData(api.GET('/admin/content/{kind}', { params: { path: { kind }, query } }));
}

export function ContentListPage({ kind }: { kind: EditableKind }): ReactNode {
  const { listTitle, icon, detailHeader, bundledDocuments, summarize } = CONTENT_KINDS[kind];
  const navigate = useNavigate();
  const { getFilter, setFilter } = useFilters();
  const search = getFilter('search').trim();
  const showsBundled = getFilter('view') === 'built-in';
  const isImported = getFilter('view') === 'imported';
  const fetchPage = showsBundled ? fetchBundledPage : fetchChangedPage;
  const list = usePagedQuery(['content', kind, showsBundled, isImported, search], (page) =>
    fetchPage(kind, { search, isImported, ...page }),
  );

  const summarizeItem = (item: ContentItem) => summarize(findLatestDocument(kind, item) ?? {});
  const columns: Column<ContentItem>[] = [
    {
      header: 'In English',
      width: '58%',
      render: (item) => (
        <Text inherit lineClamp={2}>
          <RowLink to={item.id}>{summarizeItem(item).title || 'Untitled'}</RowLink>
        </Text>
      ),
    },
    {
      header: detailHeader,
      render: (item) => (
        <Text inherit c="dimmed" lineClamp={2}>
          {summarizeItem(item).detail}
        </Text>
      ),
    },
    {
      header: 'Status',
      render: (item) => (
        <ContentStatus item={item} isBundled={findBundledDocument(kind, item.id) !== undefined} />
      ),
    },
  ];

  return (
    <Page
      title={listTitle}
      description="What you publish reaches each phone when it next opens the app online, and then stays there offline."
      actions={
        <Button leftSection={<PlusIcon />} onClick={() => void navigate(createContentId(kind))}>
          New {kind}
        </Button>
      }
    >
      <FilterTabs
        name="view"
        label="Show"
        labelByValue={{
          '': 'Added or changed',
          'built-in': `Built into the app (${bundledDocuments.length})`,
          ...(kind === 'hadith' && { imported: 'Imported' }),
        }}
      />
      <PagedTable
        label={listTitle}
        list={list}
        columns={columns}
        toolbar={<SearchField label="Search in any language" />}
        emptyView={
          search ? (
            <NoMatchView />
          ) : (
            <StateView
              icon={icon}
              title={isImported ? 'No hadith are imported' : 'Nothing added or changed yet'}
              message={
                isImported
                  ? 'Whoever runs the server can add thousands with the import-hadith command.'
                  : `Write a new ${kind}, or correct one that is built into the app.`
              }
              action={
                <Button variant="light" onClick={() => setFilter('view', 'built-in')}>
                  Show what’s built in
                </Button>
              }
            />
          )
        }
      />
    </Page>
  );
}

import type { Schemas } from '@islamic-all-one/api-client';
import { Divider, Group, Pagination } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { PAGE_SIZE } from '../../api/use-paged-query';
import { type Column, DataTable } from '../../ui/data-table';

export type ImportRow = Schemas['ShopImportRow'];

interface ImportTableProps {
  label: string;
  columns: Column<ImportRow>[];
  rows: ImportRow[];
}

/** Shows one page at a time, because a file may have 2,000 rows. */
export function ImportTable({ label, columns, rows }: ImportTableProps): ReactNode {
  const [pageNumber, setPageNumber] = useState(1);
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  if (pageCount === 0) return null;
  return (
    <>
      <DataTable
        label={label}
        columns={columns}
        rows={rows.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE)}
        getKey={({ line }) => line}
      />
      {pageCount > 1 && (
        <>
          <Divider />
          <Group component="nav" aria-label={`${label}: pages`} justify="flex-end" p="md">
            <Pagination
              total={pageCount}
              value={pageNumber}
              withControls={false}
              getItemProps={(number) => ({ 'aria-label': `Page ${number}` })}
              onChange={setPageNumber}
            />
          </Group>
        </>
      )}
    </>
  );
}

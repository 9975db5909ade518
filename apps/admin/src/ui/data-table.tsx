import { Table } from '@mantine/core';
import type { Key, ReactNode } from 'react';
import classes from './data-table.module.css';

/** In pixels. A narrower window scrolls the table sideways. */
const MIN_COLUMN_WIDTH = 130;

export interface Column<Row> {
  header: string;
  isRightAligned?: boolean;
  width?: number | string;
  /** A phone shows no headers, so a cell can carry its own, be left out or take a whole line. */
  narrowDisplay?: 'labelled' | 'hidden' | 'full-width';
  render(row: Row): ReactNode;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getKey(row: Row): Key;
}

export function DataTable<Row>({ label, columns, rows, getKey }: DataTableProps<Row>): ReactNode {
  return (
    <Table.ScrollContainer
      minWidth={columns.length * MIN_COLUMN_WIDTH}
      type="native"
      className={classes.container}
    >
      <Table aria-label={label} className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, isRightAligned, width }) => (
              <Table.Th
                key={header}
                scope="col"
                w={width}
                ta={isRightAligned ? 'right' : undefined}
              >
                {header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={getKey(row)}>
              {columns.map(({ header, isRightAligned, narrowDisplay, render }) => (
                <Table.Td
                  key={header}
                  data-header={header}
                  data-narrow-display={narrowDisplay}
                  className={isRightAligned ? 'numeric-cell' : undefined}
                >
                  {render(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

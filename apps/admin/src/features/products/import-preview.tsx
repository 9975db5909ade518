import type { Schemas } from '@islamic-all-one/api-client';
import { Alert, Badge, Button, Group, Text } from '@mantine/core';
import { WarningIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/data-table';
import { formatCount } from '../../ui/format';
import { Section } from '../../ui/section';
import { type ImportRow, ImportTable } from './import-table';

function formatChange(previous: string | number | undefined, next: string | number): string {
  return previous === undefined || previous === next ? String(next) : `${previous} → ${next}`;
}

const IDENTITY_COLUMNS: Column<ImportRow>[] = [
  { header: 'Row', narrowDisplay: 'labelled', width: 72, render: ({ line }) => line },
  { header: 'Product code', render: ({ sku }) => sku },
  { header: 'Name', render: ({ name }) => <bdi className="user-text">{name}</bdi> },
];

const ERROR_COLUMNS: Column<ImportRow>[] = [
  ...IDENTITY_COLUMNS,
  {
    header: 'What to fix',
    width: '50%',
    render: ({ errors }) =>
      errors.map(({ column, message }) => (
        <Text key={`${column} ${message}`} inherit c="danger">
          {column && <b>{column}: </b>}
          {message}
        </Text>
      )),
  },
];

const CHANGE_COLUMNS: Column<ImportRow>[] = [
  ...IDENTITY_COLUMNS,
  {
    header: 'Change',
    render: ({ action }) =>
      action === 'create' ? <Badge>New</Badge> : <Badge color="info">Update</Badge>,
  },
  {
    header: 'Price',
    narrowDisplay: 'labelled',
    isRightAligned: true,
    render: (row) => formatChange(row.previousPrice, row.price),
  },
  {
    header: 'Stock',
    narrowDisplay: 'labelled',
    isRightAligned: true,
    render: (row) => formatChange(row.previousStock, row.stock),
  },
];

interface ImportPreviewProps {
  fileName: string;
  preview: Schemas['ShopImportPreview'];
  pickerButton: ReactNode;
  isImporting: boolean;
  onImport(): void;
}

export function ImportPreview({
  fileName,
  preview,
  pickerButton,
  isImporting,
  onImport,
}: ImportPreviewProps): ReactNode {
  const { ignoredColumns } = preview;
  const validRows = preview.rows.filter(({ errors }) => errors.length === 0);
  const invalidRows = preview.rows.filter(({ errors }) => errors.length > 0);
  const hasErrors = invalidRows.length > 0;

  return (
    <>
      {ignoredColumns.length > 0 && (
        <Alert
          color="accent"
          icon={<WarningIcon />}
          title={`${formatCount(ignoredColumns.length, 'column')} won’t be imported`}
          className="user-text"
        >
          {ignoredColumns.join(', ')}. To import a column, name it as the template does.
        </Alert>
      )}
      {hasErrors && (
        <>
          <Alert
            color="danger"
            icon={<WarningIcon />}
            title={`${formatCount(invalidRows.length, 'row')} can’t be imported`}
          >
            Nothing is imported until every row is right. Fix the spreadsheet, save it, and choose
            it again.
          </Alert>
          <Section title="Rows to fix" isFlush action={pickerButton}>
            <ImportTable label="Rows to fix" columns={ERROR_COLUMNS} rows={invalidRows} />
          </Section>
        </>
      )}
      <Section
        title={fileName}
        description={`${formatCount(validRows.length, 'row')} ready`}
        isFlush
        action={
          <Group gap="xs">
            {!hasErrors && pickerButton}
            <Button disabled={hasErrors} loading={isImporting} onClick={onImport}>
              Import {formatCount(preview.rows.length, 'product')}
            </Button>
          </Group>
        }
      >
        <ImportTable label="Rows that are ready" columns={CHANGE_COLUMNS} rows={validRows} />
      </Section>
    </>
  );
}

import { hasErrorCode, readData } from '@islamic-all-one/api-client';
import { Alert, Button, FileButton, Paper } from '@mantine/core';
import { DownloadSimpleIcon, FileCsvIcon, WarningIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useNavigate } from 'react-router';
import { createFileRequest, uploadApi } from '../../api/client';
import { describeError } from '../../api/describe-error';
import templateUrl from '../../assets/products-template.csv?url';
import { formatCount } from '../../ui/format';
import { showSuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { ImportPreview } from './import-preview';

export function ImportPage(): ReactNode {
  const navigate = useNavigate();
  const resetPicker = useRef<() => void>(null);
  const preview = useMutation({
    async mutationFn(pickedFile: File) {
      // The copy keeps the previewed bytes if the file is saved again.
      const file = new File([await pickedFile.arrayBuffer()], pickedFile.name);
      const result = await readData(
        uploadApi.POST('/admin/product-imports/preview', createFileRequest(file, 'text/csv')),
      );
      return { file, result };
    },
    meta: { showsErrorInline: true },
    onSettled: () => resetPicker.current?.(),
  });
  const apply = useMutation({
    mutationFn: ({ file, result }: NonNullable<typeof preview.data>) =>
      readData(
        uploadApi.POST('/admin/product-imports', {
          ...createFileRequest(file, 'text/csv'),
          params: { query: { previewToken: result.previewToken } },
        }),
      ),
    onSuccess({ createCount, updateCount }) {
      showSuccess(`${formatCount(createCount, 'product')} added, and ${updateCount} updated.`);
      void navigate('/products');
    },
    onError(error, { file }) {
      if (hasErrorCode(error, 'preview_outdated', 'invalid_rows')) preview.mutate(file);
    },
  });

  const previewed = preview.data;
  const pickerButton = (
    <FileButton
      accept=".csv,.tsv,.txt"
      resetRef={resetPicker}
      onChange={(file) => file && preview.mutate(file)}
    >
      {(props) => (
        <Button {...props} variant={previewed ? 'default' : 'filled'} loading={preview.isPending}>
          {previewed ? 'Choose another file' : 'Choose a file'}
        </Button>
      )}
    </FileButton>
  );

  return (
    <Page
      title="Import products"
      description="A row with a known product code updates that product, and an empty cell keeps its value."
      parent={{ label: 'Products', path: '/products' }}
      actions={
        <Button
          component="a"
          href={templateUrl}
          download="products.csv"
          variant="default"
          leftSection={<DownloadSimpleIcon />}
        >
          Download a template
        </Button>
      }
    >
      {preview.isError && (
        <Alert color="danger" icon={<WarningIcon />} title={preview.variables.name}>
          {describeError(preview.error)}
        </Alert>
      )}
      {previewed ? (
        <ImportPreview
          key={previewed.result.previewToken}
          fileName={previewed.file.name}
          preview={previewed.result}
          pickerButton={pickerButton}
          isImporting={apply.isPending}
          onImport={() => apply.mutate(previewed)}
        />
      ) : (
        <Paper withBorder>
          <StateView
            icon={FileCsvIcon}
            title="Choose a spreadsheet saved as CSV"
            message="A new product needs the columns sku, name, category and price. You’ll see a preview first, and nothing changes until you confirm."
            action={pickerButton}
          />
        </Paper>
      )}
    </Page>
  );
}

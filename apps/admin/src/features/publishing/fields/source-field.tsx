import { Group, NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { listOptions } from '../../../ui/format';
import { COLLECTION_LABELS } from '../labels';
import { LocalizedField } from './localized-field';
import { NumberField } from './number-field';
import { useField } from './use-field';

const BOOK_OPTIONS = listOptions({ ...COLLECTION_LABELS, '': 'Another book' });

export function SourceField({ path }: { path: string }): ReactNode {
  const { value, setValue } = useField<{
    collection?: string;
    number?: number;
    reference?: object;
  }>(path);
  const collection = value?.collection ?? '';
  return (
    <>
      <Group align="flex-start">
        <NativeSelect
          label="Book"
          w={260}
          data={BOOK_OPTIONS}
          value={collection}
          onChange={({ target }) =>
            setValue(
              target.value
                ? { collection: target.value, number: value?.number }
                : { reference: {} },
            )
          }
        />
        {collection && <NumberField path={`${path}.number`} label="Hadith number" />}
      </Group>
      {!collection && (
        <LocalizedField
          path={`${path}.reference`}
          label="Reference"
          hint="The book, and where in it."
        />
      )}
    </>
  );
}

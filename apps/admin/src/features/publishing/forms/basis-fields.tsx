import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { listOptions } from '../../../ui/format';
import { createSource } from '../content-kinds';
import type { ContentDocument } from '../document';
import { QuranField } from '../fields/quran-field';
import { SourceField } from '../fields/source-field';
import { useField } from '../fields/use-field';

const ORIGIN_OPTIONS = listOptions({ quran: 'The Quran', source: 'A hadith or a book' });

export function BasisFields({ path }: { path: string }): ReactNode {
  const { value, setValue } = useField<ContentDocument>(path);
  const isFromQuran = value?.quran !== undefined;
  return (
    <>
      <SegmentedControl
        aria-label="Origin"
        w="fit-content"
        data={ORIGIN_OPTIONS}
        value={isFromQuran ? 'quran' : 'source'}
        onChange={(origin) =>
          setValue(origin === 'quran' ? { quran: {} } : { source: createSource() })
        }
      />
      {isFromQuran ? (
        <QuranField path={`${path}.quran`} showsText={false} />
      ) : (
        <SourceField path={`${path}.source`} />
      )}
    </>
  );
}

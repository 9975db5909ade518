import type { LocalizedText } from '@islamic-all-one/content';
import { SimpleGrid, Text, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { LANGUAGES } from '../../../ui/languages';
import { useField } from './use-field';

interface LocalizedFieldProps {
  path: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  minRows?: number;
}

/** One text in the four languages, side by side. */
export function LocalizedField({
  path,
  label,
  hint,
  isOptional = false,
  minRows = 1,
}: LocalizedFieldProps): ReactNode {
  const { value, setValue, getError } = useField<Partial<LocalizedText>>(path, isOptional);
  const note = [isOptional && 'Optional: all four languages, or none.', hint]
    .filter(Boolean)
    .join(' ');
  return (
    <div role="group" aria-label={label}>
      <Text size="sm" fw={500}>
        {label}{' '}
        <Text span size="xs" c="dimmed" fw={400} ml={6}>
          {note}
        </Text>
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }} spacing="sm">
        {LANGUAGES.map(({ code, name, direction }) => (
          <Textarea
            key={code}
            label={name}
            labelProps={{ c: 'dimmed', fz: 'xs', fw: 400, mb: 2 }}
            lang={code}
            dir={direction}
            autosize
            minRows={minRows}
            value={value?.[code] ?? ''}
            error={getError(code)}
            onChange={({ target }) => setValue({ ...value, [code]: target.value })}
          />
        ))}
      </SimpleGrid>
    </div>
  );
}

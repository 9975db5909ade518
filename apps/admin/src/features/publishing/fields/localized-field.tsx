import type { LocalizedText } from '@islamic-all-one/content';
import { SimpleGrid, Text } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { type Language, LANGUAGES } from '../../../ui/languages';
import { LanguageInput } from './language-input';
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
  const setText = useCallbackRef((code: Language['code'], text: string) =>
    setValue({ ...value, [code]: text }),
  );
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
        {LANGUAGES.map((language) => (
          <LanguageInput
            key={language.code}
            language={language}
            minRows={minRows}
            value={value?.[language.code] ?? ''}
            error={getError(language.code)}
            onChange={setText}
          />
        ))}
      </SimpleGrid>
    </div>
  );
}

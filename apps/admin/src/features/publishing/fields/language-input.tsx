import { Textarea } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import type { Language } from '../../../ui/languages';

interface LanguageInputProps {
  language: Language;
  value: string;
  error: string | undefined;
  minRows: number;
  onChange(code: Language['code'], text: string): void;
}

/** Memoized, because a lesson has about 100 of these, and each measures its height when it renders. */
export const LanguageInput = memo(function LanguageInput({
  language: { code, name, direction },
  value,
  error,
  minRows,
  onChange,
}: LanguageInputProps): ReactNode {
  return (
    <Textarea
      label={name}
      labelProps={{ c: 'dimmed', fz: 'xs', fw: 400, mb: 2 }}
      lang={code}
      dir={direction}
      autosize
      minRows={minRows}
      value={value}
      error={error}
      onChange={({ target }) => onChange(code, target.value)}
    />
  );
});

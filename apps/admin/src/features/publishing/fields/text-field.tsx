import { Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useField } from './use-field';

interface TextFieldProps {
  path: string;
  label: string;
  isScripture?: boolean;
}

export function TextField({ path, label, isScripture = false }: TextFieldProps): ReactNode {
  const { value = '', setValue, getError } = useField<string>(path);
  const scriptureProps = isScripture && {
    lang: 'ar',
    dir: 'rtl',
    classNames: { input: 'scripture' },
  };
  return (
    <Textarea
      label={label}
      autosize
      minRows={2}
      value={value}
      error={getError()}
      onChange={({ target }) => setValue(target.value)}
      {...scriptureProps}
    />
  );
}

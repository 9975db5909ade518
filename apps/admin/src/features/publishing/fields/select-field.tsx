import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { listOptions } from '../../../ui/format';
import { useField } from './use-field';

interface SelectFieldProps {
  path: string;
  label: string;
  labelByValue: Record<string, string>;
  isOptional?: boolean;
}

export function SelectField({
  path,
  label,
  labelByValue,
  isOptional = false,
}: SelectFieldProps): ReactNode {
  const { value = '', setValue, getError } = useField<string>(path, isOptional);
  const options = listOptions(isOptional ? { '': 'None', ...labelByValue } : labelByValue);
  return (
    <NativeSelect
      label={label}
      w={260}
      data={options}
      value={value}
      error={getError()}
      onChange={({ target }) => setValue(target.value)}
    />
  );
}

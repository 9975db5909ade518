import { type ReactNode, useState } from 'react';
import { ListRow, type ListRowProps } from './list-row';
import { OptionList, type OptionListProps } from './option-list';
import { Sheet } from '../layout/sheet';

type SelectRowProps<Value> = Pick<ListRowProps, 'title' | 'icon' | 'tone'> &
  Omit<OptionListProps<Value>, 'label'>;

/** A row that shows the selected option, and opens a sheet to change it. */
export function SelectRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (nextValue: Value): void => {
    setIsOpen(false);
    onChange(nextValue);
  };
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={rowProps.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList
          label={rowProps.title}
          options={options}
          value={value}
          onChange={selectOption}
        />
      </Sheet>
    </>
  );
}

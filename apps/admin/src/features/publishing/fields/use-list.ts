import { requestConfirmation } from '../../../ui/request-confirmation';
import type { ContentDocument } from '../document';
import { useField } from './use-field';

interface List {
  items: ContentDocument[];
  addItem(item: ContentDocument): void;
  moveItem(fromIndex: number, toIndex: number): void;
  confirmRemoval(index: number, itemName: string): void;
}

export function useList(path: string): List {
  const { value: items = [], setValue } = useField<ContentDocument[]>(path);
  return {
    items,
    addItem: (item) => setValue([...items, item]),
    moveItem: (fromIndex, toIndex) =>
      setValue(
        items
          .toSpliced(fromIndex, 1)
          .toSpliced(toIndex, 0, ...items.slice(fromIndex, fromIndex + 1)),
      ),
    confirmRemoval: (index, itemName) =>
      requestConfirmation({
        title: `Remove ${itemName}?`,
        message: 'Everything written in it is removed, in all four languages.',
        confirmLabel: 'Remove',
        onConfirm: () => setValue(items.toSpliced(index, 1)),
      }),
  };
}

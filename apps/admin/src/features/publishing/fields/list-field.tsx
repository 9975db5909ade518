import { Button, Group, Input, Paper, Stack, Title } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { ReorderButtons } from '../../../ui/reorder-buttons';
import type { ContentDocument } from '../document';
import { useField } from './use-field';
import { useList } from './use-list';

interface ListFieldProps {
  path: string;
  /** In lower case, such as "section". */
  noun: string;
  minItemCount: number;
  createItem(): ContentDocument;
  renderItem(itemPath: string): ReactNode;
}

export function ListField({
  path,
  noun,
  minItemCount,
  createItem,
  renderItem,
}: ListFieldProps): ReactNode {
  const { items, addItem, moveItem, confirmRemoval } = useList(path);
  const listError = useField(path, true).getError();
  return (
    <>
      {items.map((_, index) => {
        const itemName = `${noun} ${index + 1}`;
        return (
          <Paper
            key={index}
            role="group"
            aria-label={itemName}
            withBorder
            p="md"
            pt="xs"
            radius="md"
          >
            <Stack gap="sm">
              <Group justify="space-between">
                <Title order={3} tt="capitalize">
                  {itemName}
                </Title>
                <ReorderButtons
                  itemName={itemName}
                  index={index}
                  itemCount={items.length}
                  minItemCount={minItemCount}
                  onMove={(toIndex) => moveItem(index, toIndex)}
                  onRemove={() => confirmRemoval(index, itemName)}
                />
              </Group>
              {renderItem(`${path}.${index}`)}
            </Stack>
          </Paper>
        );
      })}
      {listError && <Input.Error>{listError}</Input.Error>}
      <Button
        variant="light"
        w="fit-content"
        leftSection={<PlusIcon />}
        onClick={() => addItem(createItem())}
      >
        Add a {noun}
      </Button>
    </>
  );
}

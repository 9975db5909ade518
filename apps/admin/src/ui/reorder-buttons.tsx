import { ActionIcon, Group } from '@mantine/core';
import {
  ArrowDownIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowUpIcon,
  TrashIcon,
} from '@phosphor-icons/react';
import type { ReactNode } from 'react';

interface ReorderButtonsProps {
  /** Completes each button's label, as in "Remove lesson 2". */
  itemName: string;
  index: number;
  itemCount: number;
  minItemCount?: number;
  isHorizontal?: boolean;
  onMove(toIndex: number): void;
  onRemove(): void;
}

export function ReorderButtons({
  itemName,
  index,
  itemCount,
  minItemCount = 0,
  isHorizontal = false,
  onMove,
  onRemove,
}: ReorderButtonsProps): ReactNode {
  const style = {
    variant: 'subtle',
    color: 'neutral',
    size: 32,
    styles: { root: { background: 'none' } },
  };
  return (
    <Group gap={2} wrap="nowrap" justify="center">
      <ActionIcon
        {...style}
        aria-label={`Move ${itemName} earlier`}
        disabled={index === 0}
        onClick={() => onMove(index - 1)}
      >
        {isHorizontal ? <ArrowLeftIcon /> : <ArrowUpIcon />}
      </ActionIcon>
      <ActionIcon
        {...style}
        aria-label={`Move ${itemName} later`}
        disabled={index === itemCount - 1}
        onClick={() => onMove(index + 1)}
      >
        {isHorizontal ? <ArrowRightIcon /> : <ArrowDownIcon />}
      </ActionIcon>
      <ActionIcon
        {...style}
        color="danger"
        aria-label={`Remove ${itemName}`}
        disabled={itemCount <= minItemCount}
        onClick={onRemove}
      >
        <TrashIcon />
      </ActionIcon>
    </Group>
  );
}

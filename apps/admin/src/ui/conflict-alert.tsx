import { Alert, Button, Group } from '@mantine/core';
import { WarningIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';

interface ConflictAlertProps {
  /** A consequence of overwriting that the form does not show. */
  note?: string;
  onLoadLatest(): void;
  onOverwrite(): void;
}

/** The alert takes the focus, not a button, so that a repeated Enter chooses neither version. */
function focusAlert(element: HTMLElement | null): void {
  element?.focus();
}

export function ConflictAlert({ note, onLoadLatest, onOverwrite }: ConflictAlertProps): ReactNode {
  return (
    <Alert
      ref={focusAlert}
      tabIndex={-1}
      color="accent"
      icon={<WarningIcon />}
      title="Someone else changed this after you opened it"
    >
      Your edits are still on this page, and haven’t been saved. {note}
      <Group gap="xs" mt="sm">
        <Button variant="default" onClick={onOverwrite}>
          Save mine over theirs
        </Button>
        <Button variant="default" onClick={onLoadLatest}>
          Discard mine and load theirs
        </Button>
      </Group>
    </Alert>
  );
}

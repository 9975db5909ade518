import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';

/** Asks before a link, Back, a reload or closing the tab loses edits. A page's own redirect replaces, and passes. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const blocker = useBlocker(
    ({ historyAction }) => isDirty && historyAction !== NavigationType.Replace,
  );
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
      title="Leave without saving?"
    >
      <Text size="sm">Your changes on this page will be lost.</Text>
      <Group justify="flex-end" mt="lg">
        <Button variant="default" data-autofocus onClick={() => blocker.reset?.()}>
          Keep editing
        </Button>
        <Button color="danger" onClick={() => blocker.proceed?.()}>
          Leave
        </Button>
      </Group>
    </Modal>
  );
}

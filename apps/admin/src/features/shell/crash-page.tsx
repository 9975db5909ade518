import { Button, Center } from '@mantine/core';
import { WarningIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';
import { StateView } from '../../ui/state-view';

export function CrashPage(): ReactNode {
  return (
    <Center component="main" h="100dvh">
      <StateView
        icon={WarningIcon}
        tone="danger"
        title="This page couldn’t be shown"
        message="The console may have been updated, or your connection dropped."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Center>
  );
}

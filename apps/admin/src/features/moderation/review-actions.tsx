import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Button, Group } from '@mantine/core';
import { CheckIcon, TrashIcon, UserMinusIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { showSuccess } from '../../ui/notify';
import { requestConfirmation } from '../../ui/request-confirmation';
import { useOperator } from '../session/use-operator';

export function ReviewActions({ item }: { item: Schemas['FeedQueueItem'] }): ReactNode {
  const { author, targetType } = item;
  const params = { path: { id: item.targetId } };
  const isOwnContent = useOperator().data?.id === author.id;
  const isProfile = targetType === 'user';
  const removeLabel = isProfile ? 'Clear name and photo' : 'Remove';

  const restore = useMutation({
    mutationFn: () => readData(api.POST('/admin/moderation/queue/{id}/restore', { params })),
    onSuccess: () => showSuccess('The reports are dismissed, and everyone can see it.'),
  });
  const remove = useMutation({
    mutationFn: () => readData(api.POST('/admin/moderation/queue/{id}/remove', { params })),
    onSuccess: () =>
      showSuccess(isProfile ? 'The name and photo are cleared.' : `The ${targetType} is removed.`),
  });
  const suspend = useMutation({
    mutationFn: () =>
      readData(api.PUT('/admin/suspensions/{id}', { params: { path: { id: author.id } } })),
    onSuccess: () => showSuccess(`${author.email} is suspended.`),
  });

  function confirmRemoval(): void {
    requestConfirmation({
      title: isProfile ? 'Clear this name and photo?' : `Remove this ${targetType}?`,
      message: isProfile
        ? 'The member can choose new ones. This can’t be undone.'
        : 'Only its author will see it, with the reason. This can’t be undone.',
      confirmLabel: removeLabel,
      onConfirm: () => remove.mutate(),
    });
  }

  function confirmSuspension(): void {
    requestConfirmation({
      title: `Suspend ${author.email}?`,
      message:
        'They can still read, but can’t post, comment or order, even if they sign up again with this address. You can lift it under Suspended users.',
      confirmLabel: 'Suspend',
      onConfirm: () => suspend.mutate(),
    });
  }

  return (
    <Group px="lg" py="sm" gap="xs">
      <Button
        variant="light"
        leftSection={<CheckIcon />}
        loading={restore.isPending}
        onClick={() => restore.mutate()}
      >
        {item.status === 'hidden' ? 'Restore' : 'Keep'}
      </Button>
      <Button
        variant="light"
        color="danger"
        leftSection={<TrashIcon />}
        loading={remove.isPending}
        onClick={confirmRemoval}
      >
        {removeLabel}
      </Button>
      {!author.isSuspended && !isOwnContent && (
        <Button
          variant="subtle"
          color="neutral"
          ml={{ xs: 'auto' }}
          leftSection={<UserMinusIcon />}
          loading={suspend.isPending}
          onClick={confirmSuspension}
        >
          Suspend user
        </Button>
      )}
    </Group>
  );
}

import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ProhibitIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import { usePagedQuery } from '../../api/use-paged-query';
import type { Column } from '../../ui/data-table';
import { createValidator } from '../../ui/form-errors';
import { showSuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { PagedTable } from '../../ui/paged-table';
import { StateView } from '../../ui/state-view';

type BlockedWord = Schemas['FeedBlockedWord'];

const wordSchema = z.object({
  word: z
    .string()
    .regex(/[\p{L}\p{N}]/u, 'Enter a word or a phrase.')
    .max(100, 'Use at most 100 characters.'),
});

export function BlockedWordsPage(): ReactNode {
  const list = usePagedQuery(['blocked-words'], (query) =>
    readData(api.GET('/admin/blocked-words', { params: { query } })),
  );
  const form = useForm({ initialValues: { word: '' }, validate: createValidator(wordSchema) });
  const block = useMutation({
    mutationFn: (body: { word: string }) => readData(api.POST('/admin/blocked-words', { body })),
    onSuccess({ word }) {
      form.reset();
      showSuccess(`“${word}” is blocked.`);
    },
  });
  const unblock = useMutation({
    mutationFn: ({ id }: BlockedWord) =>
      readData(api.DELETE('/admin/blocked-words/{id}', { params: { path: { id } } })),
    onSuccess: (_, { word }) => showSuccess(`“${word}” is allowed again.`),
  });

  const columns: Column<BlockedWord>[] = [
    { header: 'Word or phrase', render: ({ word }) => <bdi>{word}</bdi> },
    {
      header: 'Action',
      isRightAligned: true,
      render: (row) => (
        <Button
          variant="default"
          size="xs"
          aria-label={`Unblock ${row.word}`}
          onClick={() => unblock.mutate(row)}
        >
          Unblock
        </Button>
      ),
    },
  ];

  return (
    <Page
      title="Blocked words"
      description="A new post or comment that contains one is refused. Only whole words match, in any letter case."
    >
      <PagedTable
        label="Blocked words"
        list={list}
        columns={columns}
        toolbar={
          <form style={{ flex: 1 }} onSubmit={form.onSubmit((values) => block.mutate(values))}>
            <Group gap="xs" align="flex-start">
              <TextInput
                aria-label="Word or phrase to block"
                placeholder="A word or phrase, in any language"
                dir="auto"
                flex={1}
                {...form.getInputProps('word')}
              />
              <Button type="submit" loading={block.isPending}>
                Block
              </Button>
            </Group>
          </form>
        }
        emptyView={
          <StateView
            icon={ProhibitIcon}
            title="No words are blocked"
            message="Add the first one above."
          />
        }
      />
    </Page>
  );
}

import { readData } from '@islamic-all-one/api-client';
import { clipSchema, type StepRecitationId } from '@islamic-all-one/content';
import { Badge, Box, Button, FileButton, Group, Paper, Text } from '@mantine/core';
import { UploadSimpleIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { createFileRequest, uploadApi } from '../../../api/client';
import { showSuccess } from '../../../ui/notify';
import { requestConfirmation } from '../../../ui/request-confirmation';
import { changeItem, type ContentItem, saveDraft } from '../content-api';
import { ContentStatus } from '../content-status';
import { STEP_RECITATIONS } from '../step-recitations';

const SUCCESS_MESSAGES = {
  publish: 'The recording is published.',
  withdraw: 'The recording is withdrawn.',
  discard: 'The recording is discarded.',
};

export function ClipCard({ item }: { item: ContentItem }): ReactNode {
  const { title, recitation } = STEP_RECITATIONS[item.id as StepRecitationId];
  const clipUrl = clipSchema.safeParse(item.draft ?? item.published).data?.url;
  const hasDraft = item.draft !== undefined;
  const resetPicker = useRef<() => void>(null);

  const upload = useMutation({
    async mutationFn(file: File) {
      const { url } = await readData(uploadApi.POST('/admin/media/clips', createFileRequest(file)));
      return saveDraft(item, { id: item.id, url });
    },
    onSuccess: () => showSuccess('The recording is uploaded. Listen to it, then publish it.'),
    onSettled: () => resetPicker.current?.(),
  });
  const change = useMutation({
    mutationFn: (action: keyof typeof SUCCESS_MESSAGES) => changeItem(item, action),
    onSuccess: (_, action) => showSuccess(SUCCESS_MESSAGES[action]),
  });

  function confirmDiscard(): void {
    requestConfirmation({
      title: 'Discard this recording?',
      message: 'To use it later, you’ll need to upload it again.',
      confirmLabel: 'Discard',
      onConfirm: () => change.mutate('discard'),
    });
  }

  return (
    <Paper component="article" aria-label={title.en} withBorder px="lg" py="md">
      <Group gap="xs">
        <Box flex="1 1 280px" miw={0}>
          <Group gap="xs">
            <Text fw={600} size="sm">
              {title.en}
            </Text>
            {clipUrl ? (
              <ContentStatus item={item} isBundled={false} />
            ) : (
              <Badge color="neutral">Phone’s voice</Badge>
            )}
          </Group>
          <Text size="sm" c="dimmed" truncate mt={2} pr="lg">
            {recitation.pronunciation.latin}
          </Text>
        </Box>
        {clipUrl && (
          <Box
            component="audio"
            controls
            preload="none"
            src={clipUrl}
            aria-label={`Recording of ${title.en}`}
            h={36}
            w={260}
          />
        )}
        {hasDraft && (
          <Button
            variant="subtle"
            color="danger"
            disabled={change.isPending}
            onClick={confirmDiscard}
          >
            Discard
          </Button>
        )}
        {hasDraft && (
          <Button loading={change.isPending} onClick={() => change.mutate('publish')}>
            Publish
          </Button>
        )}
        {!hasDraft && clipUrl && (
          <Button
            variant="subtle"
            color="danger"
            loading={change.isPending}
            onClick={() => change.mutate('withdraw')}
          >
            Withdraw
          </Button>
        )}
        <FileButton
          accept=".mp3,.m4a"
          resetRef={resetPicker}
          onChange={(file) => file && upload.mutate(file)}
        >
          {(props) => (
            <Button
              {...props}
              variant="default"
              leftSection={<UploadSimpleIcon />}
              loading={upload.isPending}
            >
              {clipUrl ? 'Replace' : 'Upload'}
            </Button>
          )}
        </FileButton>
      </Group>
    </Paper>
  );
}

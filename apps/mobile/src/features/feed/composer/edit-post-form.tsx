import { readData } from '@islamic-all-one/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { countCharacters, MAX_POST_LENGTH } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Banner, Button, navigateBack, Screen, useDiscardGuard } from '../../../ui';
import { useDescribeError } from '../../api';
import { ImageGrid } from '../media/image-grid';
import { updateCachedPost } from '../query-cache';
import type { Post } from '../types';
import { PostTextField } from './post-text-field';

export function EditPostForm({ post }: { post: Post }): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const describeError = useDescribeError();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? post.text;
  const isChanged = text.trim() !== post.text;
  const allowLeaving = useDiscardGuard(isChanged);
  const saveMutation = useMutation({
    mutationFn: () =>
      readData(
        api.PATCH('/posts/{id}', {
          params: { path: { id: post.id } },
          body: { text: text.trim() },
        }),
      ),
    onSuccess: (savedPost) => updateCachedPost(queryClient, post.id, savedPost),
  });
  const characterCount = countCharacters(text);
  const isValid =
    characterCount <= MAX_POST_LENGTH && (characterCount > 0 || post.mediaType !== 'none');

  function leaveForm(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen
      title={t('feed.post.edit')}
      footer={
        <>
          {saveMutation.isError && (
            <Banner tone="danger" message={describeError(saveMutation.error)} />
          )}
          <Button
            label={t('common.save')}
            isDisabled={!isChanged || !isValid}
            isLoading={saveMutation.isPending}
            onPress={() => saveMutation.mutate(undefined, { onSuccess: leaveForm })}
          />
        </>
      }
    >
      <PostTextField text={text} isReadOnly={saveMutation.isPending} onChange={setEditedText} />
      {post.status === 'visible' && post.mediaType === 'image' && <ImageGrid images={post.media} />}
    </Screen>
  );
}

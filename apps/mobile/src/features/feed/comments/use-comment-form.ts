import { readData } from '@islamic-all-one/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useDescribeError } from '../../api';
import { addCachedComment, updateCachedComment } from '../query-cache';
import type { Comment } from '../types';

export interface CommentForm {
  text: string;
  isEditing: boolean;
  isSaving: boolean;
  hasUnsavedText: boolean;
  /** Why the last attempt failed. */
  error: string | undefined;
  /** The comment that this form created last. */
  sentCommentId: string | null;
  setText(text: string): void;
  startEditing(comment: Comment): void;
  cancelEditing(): void;
  submitText(): void;
}

/** Writes a new comment or edits one. The text of a new comment is kept during an edit. */
export function useCommentForm(
  postId: string,
  ensureRulesAccepted: () => Promise<boolean>,
): CommentForm {
  const { t } = useLocalization();
  const { api, device, toaster } = useServices();
  const queryClient = useQueryClient();
  const describeError = useDescribeError();
  const createDraft = (): { idempotencyKey: string; text: string } => ({
    idempotencyKey: device.createId(),
    text: '',
  });
  const [draft, setDraft] = useState(createDraft);
  const [edit, setEdit] = useState<{ comment: Comment; text: string } | null>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);

  const sendEdit = (id: string, text: string): Promise<Comment> =>
    readData(api.PATCH('/comments/{id}', { params: { path: { id } }, body: { text } }));

  async function createComment(text: string): Promise<void> {
    if (!(await ensureRulesAccepted())) return;
    const comment = await readData(
      api.POST('/posts/{id}/comments', {
        params: { path: { id: postId } },
        body: { ...draft, text },
      }),
    );
    // A text that differs comes from an attempt whose response was lost before the draft changed.
    addCachedComment(
      queryClient,
      comment.text === text ? comment : await sendEdit(comment.id, text),
    );
    setDraft(createDraft());
    setSentCommentId(comment.id);
    Keyboard.dismiss();
    toaster.showSuccess(t('feed.comment.sent'));
  }

  async function editComment(commentId: string, text: string): Promise<void> {
    updateCachedComment(queryClient, await sendEdit(commentId, text));
    setEdit(null);
    Keyboard.dismiss();
  }

  const saveMutation = useMutation({
    mutationFn: () =>
      edit ? editComment(edit.comment.id, edit.text.trim()) : createComment(draft.text.trim()),
  });

  function changeEdit(nextEdit: typeof edit): void {
    saveMutation.reset();
    setEdit(nextEdit);
  }

  return {
    text: (edit ?? draft).text,
    isEditing: edit !== null,
    isSaving: saveMutation.isPending,
    hasUnsavedText: draft.text.trim() !== '' || edit?.text !== edit?.comment.text,
    error: saveMutation.isError ? describeError(saveMutation.error) : undefined,
    sentCommentId,
    setText: (text) => (edit ? setEdit({ ...edit, text }) : setDraft({ ...draft, text })),
    startEditing: (comment) => changeEdit({ comment, text: comment.text }),
    cancelEditing: () => changeEdit(null),
    submitText: () => saveMutation.mutate(),
  };
}

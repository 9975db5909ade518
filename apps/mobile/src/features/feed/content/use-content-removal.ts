import { hasErrorCode, readData } from '@islamic-all-one/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { FEED_KEYS, removeCachedContent } from '../query-cache';
import { type Content, isComment } from '../types';

/** Each action asks for confirmation first. */
interface ContentRemoval {
  deleteContent(content: Content): Promise<void>;
  blockAuthor(content: Content): Promise<void>;
}

/** Removes a post or a comment from the user's feed, by deleting it or by blocking its author. */
export function useContentRemoval(onPostRemoved?: () => void): ContentRemoval {
  const { t } = useLocalization();
  const { api, dialogs, toaster } = useServices();
  const queryClient = useQueryClient();

  function finishRemoval(content: Content, message: string): void {
    removeCachedContent(queryClient, content);
    toaster.showSuccess(message);
    if (!isComment(content)) onPostRemoved?.();
  }

  return {
    async deleteContent(content) {
      const type = isComment(content) ? 'comment' : 'post';
      const isConfirmed = await dialogs.requestConfirmation({
        title: t(`feed.${type}.deleteTitle`),
        message: t(`feed.${type}.deleteMessage`),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      try {
        await readData(api.DELETE(`/${type}s/{id}`, { params: { path: { id: content.id } } }));
      } catch (error) {
        // An earlier attempt, whose response was lost, has deleted it.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      finishRemoval(content, t(`feed.${type}.deleted`));
    },

    async blockAuthor(content) {
      const { id, displayName } = content.author;
      const isConfirmed = await dialogs.requestConfirmation({
        title: t('feed.block.title', { name: displayName || t('account.unnamed') }),
        message: t('feed.block.message'),
        confirmLabel: t('feed.block.confirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await readData(api.PUT('/blocks/{id}', { params: { path: { id } } }));
      finishRemoval(content, t('feed.block.done'));
      await queryClient.invalidateQueries({ queryKey: FEED_KEYS.all });
    },
  };
}

import type { ReactNode } from 'react';
import { type AyahReference, createAyahExcerpt } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useRunAction } from '../../../ui';
import { BookmarkButton } from '../bookmark-button';
import { useBookmark } from '../use-bookmark';
import { useReferenceFormatter } from '../use-reference-formatter';
import { ExcerptRow } from './excerpt-row';

export function BookmarkRow({ reference }: { reference: AyahReference }): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const { formatNamedReference } = useReferenceFormatter();
  const { toggleBookmark } = useBookmark(reference);
  const runAction = useRunAction();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('quran.bookmarks.removeTitle'),
      message: formatNamedReference(reference),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) toggleBookmark();
  }

  return (
    <ExcerptRow
      reference={reference}
      segments={createAyahExcerpt(reference)}
      action={
        <BookmarkButton
          reference={reference}
          isBookmarked
          onPress={() => runAction(confirmRemoval)}
        />
      }
    />
  );
}

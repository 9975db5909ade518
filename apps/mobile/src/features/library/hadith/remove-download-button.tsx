import { useQueryClient } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { removeImportedHadith } from '../../../tasks/sync-content';
import { IconButton, useRunAction } from '../../../ui';
import { reloadContent } from '../content-queries';

export function RemoveDownloadButton({ onRemove }: { onRemove(): void }): ReactNode {
  const { t } = useLocalization();
  const { dialogs, textFileStore } = useServices();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const title = t('library.download.remove');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message: t('library.download.removeMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemove();
    await removeImportedHadith(textFileStore).finally(() => reloadContent(queryClient));
  }

  return <IconButton icon={TrashIcon} label={title} onPress={() => runAction(confirmRemoval)} />;
}

import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { IconButton, useRunAction } from '../../ui';

/** A header action that empties a form after a confirmation. */
export function ClearFormButton({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  const confirmClear = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('tools.amount.clearTitle'),
      confirmLabel: t('common.clear'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onClear();
  };
  return (
    <IconButton
      icon={EraserIcon}
      label={t('common.clear')}
      onPress={() => runAction(confirmClear)}
    />
  );
}

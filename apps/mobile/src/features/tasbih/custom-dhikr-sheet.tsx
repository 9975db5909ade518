import { zodResolver } from '@hookform/resolvers/zod';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_DHIKR_LENGTH } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { customDhikrTable, selectedDhikrValue, useRows, useStore } from '../../store';
import { Button, IconButton, ListCard, ListRow, Sheet, TextField, useRunAction } from '../../ui';

interface CustomDhikrSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Keeps its typed text while it is closed. */
export function CustomDhikrSheet({ isOpen, onClose }: CustomDhikrSheetProps): ReactNode {
  const { t } = useLocalization();
  const { clock, device, dialogs } = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const rows = [...useRows(customDhikrTable)].filter(([, { isRemoved }]) => !isRemoved);
  const textError = t('tasbih.custom.error', { max: MAX_DHIKR_LENGTH });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(
      z.object({ text: z.string().trim().min(1, textError).max(MAX_DHIKR_LENGTH, textError) }),
    ),
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  function addDhikr({ text }: { text: string }): void {
    const dhikrId = device.createId();
    store.setRow(customDhikrTable, dhikrId, {
      text,
      createdAt: clock.getNow().toISOString(),
      isRemoved: false,
    });
    store.setValue(selectedDhikrValue, dhikrId);
    reset();
    onClose();
  }

  async function confirmRemoval([dhikrId, row]: (typeof rows)[number]): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('tasbih.custom.removeTitle'),
      message: t('tasbih.historyKept'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.setRow(customDhikrTable, dhikrId, { ...row, isRemoved: true });
    if (store.getValue(selectedDhikrValue) === dhikrId) store.reset(selectedDhikrValue);
  }

  return (
    <Sheet title={t('tasbih.custom.title')} isOpen={isOpen} onClose={onClose}>
      <TextField
        label={t('tasbih.dhikr')}
        hint={t('tasbih.custom.hint')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Button label={t('tasbih.custom.add')} onPress={() => runAction(handleSubmit(addDhikr))} />
      {rows.length > 0 && (
        <ListCard>
          {rows.map(([dhikrId, row]) => (
            <ListRow
              key={dhikrId}
              title={row.text}
              trailing={
                <IconButton
                  icon={TrashIcon}
                  color="danger"
                  label={`${t('common.delete')}: ${row.text}`}
                  onPress={() => runAction(() => confirmRemoval([dhikrId, row]))}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

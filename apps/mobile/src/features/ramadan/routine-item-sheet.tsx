import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  MAX_ROUTINE_LABEL_LENGTH,
  routineLabelSchema,
  upsertRoutineItem,
} from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { routineItemsValue, useStore, useValue } from '../../store';
import { Button, Sheet, TextField, useRunAction } from '../../ui';
import { getRoutineLabel } from './get-routine-label';

const formSchema = z.object({ label: routineLabelSchema });

interface RoutineItemSheetProps {
  /** An id that the routine lacks adds an item. */
  itemId: string;
  onClose(): void;
}

export function RoutineItemSheet({ itemId, onClose }: RoutineItemSheetProps): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const items = useValue(routineItemsValue);
  const item = items.find(({ id }) => id === itemId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: item ? getRoutineLabel(item, t) : '' },
  });
  const { isDirty } = formState;

  const saveItem = handleSubmit(({ label }) => {
    // An unchanged preset keeps following the app's language.
    if (isDirty) store.setValue(routineItemsValue, upsertRoutineItem(items, { id: itemId, label }));
    onClose();
  });

  async function deleteItem(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('ramadan.routine.deleteQuestion'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.setValue(
      routineItemsValue,
      items.filter(({ id }) => id !== itemId),
    );
    onClose();
  }

  async function closeSheet(): Promise<void> {
    const canClose =
      !isDirty ||
      (await dialogs.requestConfirmation({
        title: t('common.discard.title'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={t(item ? 'common.edit' : 'ramadan.routine.add')}
      isOpen
      onClose={() => runAction(closeSheet)}
    >
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('ramadan.routine.label')}
            autoFocus={!item}
            maxLength={MAX_ROUTINE_LABEL_LENGTH}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error && t('ramadan.routine.labelError')}
            onChangeText={field.onChange}
            onSubmitEditing={() => runAction(saveItem)}
          />
        )}
      />
      <Button label={t('common.save')} onPress={() => runAction(saveItem)} />
      {item && (
        <Button variant="danger" label={t('common.delete')} onPress={() => runAction(deleteItem)} />
      )}
    </Sheet>
  );
}

import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { listMissingPresets } from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { routineItemsValue, useStore, useValue } from '../../store';
import { Button, Icon, ListCard, ListRow, Screen, SectionTitle, StateView } from '../../ui';
import { getRoutineLabel } from './get-routine-label';
import { RoutineItemSheet } from './routine-item-sheet';

export function RoutineEditorScreen(): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const store = useStore();
  const items = useValue(routineItemsValue);
  const missingPresets = listMissingPresets(items);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);

  return (
    <Screen
      title={t('ramadan.routine.edit')}
      footer={
        <Button
          icon={PlusIcon}
          label={t('ramadan.routine.add')}
          onPress={() => setEditedItemId(device.createId())}
        />
      }
    >
      {items.length === 0 ? (
        <StateView
          icon={ListChecksIcon}
          title={t('ramadan.routine.empty')}
          message={t('ramadan.routine.emptyHint')}
        />
      ) : (
        <ListCard>
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={getRoutineLabel(item, t)}
              trailing={<Icon icon={PencilSimpleIcon} size={20} color="textMuted" />}
              onPress={() => setEditedItemId(item.id)}
            />
          ))}
        </ListCard>
      )}
      {missingPresets.length > 0 && (
        <>
          <SectionTitle>{t('ramadan.routine.suggestions')}</SectionTitle>
          <ListCard>
            {missingPresets.map((preset) => (
              <ListRow
                key={preset.id}
                title={getRoutineLabel(preset, t)}
                trailing={<Icon icon={PlusIcon} size={20} color="primary" weight="bold" />}
                onPress={() => store.setValue(routineItemsValue, [...items, preset])}
              />
            ))}
          </ListCard>
        </>
      )}
      {editedItemId && (
        <RoutineItemSheet itemId={editedItemId} onClose={() => setEditedItemId(null)} />
      )}
    </Screen>
  );
}

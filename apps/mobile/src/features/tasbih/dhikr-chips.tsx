import type { ReactNode } from 'react';
import { PRESET_IDS, SEQUENCE_ID } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { customDhikrTable, selectedDhikrValue, useRows, useStore, useValue } from '../../store';
import { ChipGroup } from '../../ui';
import { useDhikrName } from './use-dhikr-name';

const MAX_LABEL_LENGTH = 24;

function truncateLabel(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…`
    : text;
}

export function DhikrChips(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const selectedId = useValue(selectedDhikrValue);
  const getDhikrName = useDhikrName();
  // The newest comes first, so that a dhikr is in view when it has been added.
  const customIds = [...useRows(customDhikrTable)]
    .filter(([, { isRemoved }]) => !isRemoved)
    .sort(([, first], [, second]) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map(([dhikrId]) => dhikrId);
  return (
    <ChipGroup
      label={t('tasbih.dhikr')}
      options={[...customIds, SEQUENCE_ID, ...PRESET_IDS].map((value) => ({
        value,
        label: truncateLabel(getDhikrName(value)),
      }))}
      value={selectedId}
      onChange={(dhikrId) => store.setValue(selectedDhikrValue, dhikrId)}
    />
  );
}

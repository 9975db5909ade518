import { isPresetId, SEQUENCE_ID } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { customDhikrTable, useRows } from '../../store';

/** Returns a function that names a preset, the sequence or the user's own dhikr. */
export function useDhikrName(): (dhikrId: string) => string {
  const { t } = useLocalization();
  const customDhikr = useRows(customDhikrTable);
  return (dhikrId) => {
    if (dhikrId === SEQUENCE_ID || isPresetId(dhikrId)) return t(`tasbih.names.${dhikrId}`);
    return customDhikr.get(dhikrId)?.text ?? t('tasbih.custom.title');
  };
}

import type { AdhkarOccasion, Dua } from '@islamic-all-one/content';
import { countCompletedDuas } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { adhkarProgressTable, useRow, useToday } from '../../../store';

/** Returns today's progress through `duas`, the set of `occasion`, from 0 to 1 and as text. */
export function useAdhkarStatus(
  occasion: AdhkarOccasion,
  duas: readonly Dua[],
): { progress: number; label: string } {
  const { t } = useLocalization();
  const today = useToday();
  const completedCount = countCompletedDuas(useRow(adhkarProgressTable, occasion), duas, today);
  return {
    progress: completedCount / Math.max(duas.length, 1),
    label: t('library.adhkar.progress', { completedCount, totalCount: duas.length }),
  };
}

import type { RoutineItem } from '../../domain/ramadan';
import type { Translate } from '../../i18n';

export function getRoutineLabel(item: RoutineItem, t: Translate): string {
  return item.label === null ? t(`ramadan.routine.presets.${item.id}`) : item.label;
}

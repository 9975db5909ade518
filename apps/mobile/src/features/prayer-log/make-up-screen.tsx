import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactNode, useState } from 'react';
import type { Prayer } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { Badge, Button, IconButton, ListCard, ListRow, Screen } from '../../ui';
import { TotalCard } from '../amounts';
import { formatPrayerName, PRAYER_ICONS } from '../prayer';
import { BacklogSheet } from './backlog-sheet';
import { makeUpPrayer } from './prayer-log-actions';
import { useOwedPrayers } from './use-owed-prayers';

export function MakeUpScreen(): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const { total, counts } = useOwedPrayers();
  const [undoStack, setUndoStack] = useState<(() => void)[]>([]);
  const [isBacklogOpen, setIsBacklogOpen] = useState(false);

  function recordMakeUp(prayer: Prayer): void {
    haptics.playSelection();
    setUndoStack([makeUpPrayer(store, prayer), ...undoStack]);
  }

  function undoMakeUp(): void {
    const [undo, ...earlierUndos] = undoStack;
    undo?.();
    setUndoStack(earlierUndos);
  }

  function closeSavedBacklog(): void {
    // An undo would restore a count from before the edit.
    setUndoStack([]);
    setIsBacklogOpen(false);
  }

  return (
    <Screen
      title={t('prayerLog.makeUp.title')}
      actions={
        undoStack.length > 0 && (
          <IconButton
            icon={ArrowUUpLeftIcon}
            isDirectional
            label={t('prayerLog.makeUp.undo')}
            onPress={undoMakeUp}
          />
        )
      }
    >
      <TotalCard
        label={t('prayerLog.makeUp.remaining')}
        total={formatNumber(total)}
        note={t(total === 0 ? 'prayerLog.makeUp.none' : 'prayerLog.makeUp.hint')}
      />
      <ListCard>
        {counts.map(({ prayer, count }) => (
          <ListRow
            key={prayer}
            icon={PRAYER_ICONS[prayer]}
            title={formatPrayerName(prayer, t)}
            subtitle={
              count > 0
                ? t('prayerLog.makeUp.count', { number: formatNumber(count) })
                : t('prayerLog.makeUp.noneLeft')
            }
            trailing={count > 0 && <Badge label={t('prayerLog.makeUp.action')} />}
            onPress={count > 0 ? () => recordMakeUp(prayer) : undefined}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon={PencilSimpleIcon}
        label={t('prayerLog.backlog.title')}
        onPress={() => setIsBacklogOpen(true)}
      />
      <BacklogSheet
        isOpen={isBacklogOpen}
        onClose={() => setIsBacklogOpen(false)}
        onSaved={closeSavedBacklog}
      />
    </Screen>
  );
}

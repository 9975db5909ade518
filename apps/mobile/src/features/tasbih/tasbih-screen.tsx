import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { createTasbihSession, getTasbihProgress } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  selectedDhikrValue,
  tasbihSessionsTable,
  useRow,
  useStore,
  useToday,
  useValue,
} from '../../store';
import { IconButton, Screen, SPACING } from '../../ui';
import { CustomDhikrSheet } from './custom-dhikr-sheet';
import { DhikrChips } from './dhikr-chips';
import { TapArea } from './tap-area';
import { TasbihActions } from './tasbih-actions';
import { changeCount } from './tasbih-counter';

export function TasbihScreen(): ReactNode {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const today = useToday();
  const dhikrId = useValue(selectedDhikrValue);
  const session = useRow(tasbihSessionsTable, dhikrId) ?? createTasbihSession(dhikrId);
  const [isCustomOpen, setIsCustomOpen] = useState(false);

  function countTap(): void {
    const { isTargetReached } = getTasbihProgress(changeCount(store, dhikrId, today, 1));
    if (isTargetReached) haptics.playSuccess();
    else haptics.playTap();
  }

  return (
    <Screen
      title={t('tasbih.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={PlusIcon}
            label={t('tasbih.custom.title')}
            onPress={() => setIsCustomOpen(true)}
          />
          <IconButton
            icon={ClockCounterClockwiseIcon}
            label={t('tasbih.history.title')}
            onPress={() => router.push('/tasbih/history')}
          />
        </>
      }
      footer={
        <TasbihActions session={session} onUndo={() => changeCount(store, dhikrId, today, -1)} />
      }
    >
      <View style={{ paddingHorizontal: SPACING.lg }}>
        <DhikrChips />
      </View>
      <TapArea progress={getTasbihProgress(session)} onTap={countTap} />
      <CustomDhikrSheet isOpen={isCustomOpen} onClose={() => setIsCustomOpen(false)} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { IconButton, Screen, SPACING } from '../../ui';
import { CustomDhikrSheet } from './custom-dhikr-sheet';
import { DhikrChips } from './dhikr-chips';
import { TapArea } from './tap-area';
import { TasbihActions } from './tasbih-actions';

/** Does not read the count, so that a tap renders only `TapArea` and `TasbihActions`. */
export function TasbihScreen(): ReactNode {
  const { t } = useLocalization();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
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
      footer={<TasbihActions />}
    >
      <View style={{ paddingHorizontal: SPACING.lg }}>
        <DhikrChips />
      </View>
      <TapArea />
      <CustomDhikrSheet isOpen={isCustomOpen} onClose={() => setIsCustomOpen(false)} />
    </Screen>
  );
}

import type { AdhkarOccasion, Dua } from '@islamic-all-one/content';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { changeRecitedCount, getRecitedCount } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { adhkarProgressTable, useRow, useStore, useToday } from '../../../store';
import { Icon, IconButton, RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../../ui';

export function AdhkarCounter({
  occasion,
  dua,
}: {
  occasion: AdhkarOccasion;
  dua: Dua;
}): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const store = useStore();
  const today = useToday();
  const recitedCount = getRecitedCount(useRow(adhkarProgressTable, occasion), dua, today);
  const isComplete = recitedCount === dua.repeatCount;
  const action = t(isComplete ? 'common.done' : 'library.adhkar.count');
  const count = t('library.adhkar.counter', { recitedCount, repeatCount: dua.repeatCount });
  const color = isComplete ? 'primary' : 'onPrimary';

  function changeCount(change: number): void {
    // Read from the store, since quick taps can arrive before the next render.
    const progress = changeRecitedCount(
      store.getRow(adhkarProgressTable, occasion),
      dua,
      today,
      change,
    );
    store.setRow(adhkarProgressTable, occasion, progress);
    if (getRecitedCount(progress, dua, today) === dua.repeatCount) haptics.playSuccess();
    else haptics.playTap();
  }

  return (
    <Row style={styles.row}>
      <Touchable
        label={`${action}, ${count}`}
        onPress={() => changeCount(1)}
        style={[
          styles.counter,
          { backgroundColor: isComplete ? colors.primarySubtle : colors.primary },
        ]}
      >
        <Icon
          icon={isComplete ? CheckCircleIcon : HandTapIcon}
          color={color}
          weight={isComplete ? 'fill' : 'regular'}
        />
        <Text weight="semibold" color={color} style={styles.action}>
          {action}
        </Text>
        <Text weight="semibold" color={color} isTabular aria-live="polite">
          {count}
        </Text>
      </Touchable>
      <IconButton
        icon={ArrowUUpLeftIcon}
        size={22}
        color="textMuted"
        isDirectional
        label={t('library.adhkar.undo')}
        isDisabled={recitedCount === 0}
        onPress={() => changeCount(-1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -SPACING.md },
  counter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  action: { flex: 1 },
});

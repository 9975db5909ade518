import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthId } from '../../domain/calendar';
import { addDays } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  routineItemsValue,
  routineLogTable,
  useRow,
  useStore,
  useToday,
  useValue,
} from '../../store';
import {
  Button,
  Icon,
  ListCard,
  ListRow,
  ProgressBar,
  SPACING,
  Text,
  PeriodHeader,
} from '../../ui';
import { getRoutineLabel } from './get-routine-label';

export function RoutineChecklist(): ReactNode {
  const { t, formatDate } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const items = useValue(routineItemsValue);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(useToday(), dayOffset);
  const monthId = getMonthId(date);
  const monthLog = useRow(routineLogTable, monthId);
  const completedIds = monthLog?.[date] ?? [];
  const completedCount = items.filter(({ id }) => completedIds.includes(id)).length;
  const summary =
    items.length > 0
      ? t('ramadan.routine.progress', { completedCount, total: items.length })
      : t('ramadan.routine.empty');

  function toggleItem(itemId: string): void {
    const nextIds = completedIds.includes(itemId)
      ? completedIds.filter((id) => id !== itemId)
      : [...completedIds, itemId];
    store.setRow(routineLogTable, monthId, { ...monthLog, [date]: nextIds });
    haptics.playSelection();
  }

  return (
    <>
      <ListCard>
        <View>
          <PeriodHeader
            period="day"
            title={dayOffset === 0 ? t('common.today') : formatDate(date, 'short')}
            isNextDisabled={dayOffset >= 0}
            onPrevious={() => setDayOffset(dayOffset - 1)}
            onNext={() => setDayOffset(dayOffset + 1)}
          />
          <View style={styles.progress}>
            {items.length > 0 && (
              <ProgressBar label={summary} progress={completedCount / items.length} />
            )}
            <Text variant="label" color="textMuted" align="center">
              {summary}
            </Text>
          </View>
        </View>
        {items.map((item) => {
          const isCompleted = completedIds.includes(item.id);
          return (
            <ListRow
              key={item.id}
              role="checkbox"
              aria-checked={isCompleted}
              title={getRoutineLabel(item, t)}
              trailing={
                isCompleted ? (
                  <Icon icon={CheckCircleIcon} size={28} color="primary" weight="fill" />
                ) : (
                  <Icon icon={CircleIcon} size={28} color="textMuted" />
                )
              }
              onPress={() => toggleItem(item.id)}
            />
          );
        })}
      </ListCard>
      <Button
        variant="secondary"
        icon={PencilSimpleIcon}
        label={t('ramadan.routine.edit')}
        onPress={() => router.push('/ramadan/routine')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { calculateKhatmDay, createKhatmPlan } from '../../../domain/khatm';
import { addDays } from '../../../domain/time';
import { useLocalization } from '../../../i18n';
import { khatmPlanValue, useStore, useToday } from '../../../store';
import {
  Button,
  ChipGroup,
  FeatureCard,
  ListCard,
  Screen,
  SectionTitle,
  SPACING,
  Text,
} from '../../../ui';
import { FinishDateRow } from './finish-date-row';

const DAY_COUNTS = [7, 30, 60, 90, 365];
const DEFAULT_DAY_COUNT = 30;

export function KhatmSetup(): ReactNode {
  const { t, formatDigits } = useLocalization();
  const store = useStore();
  const today = useToday();
  const [finishDate, setFinishDate] = useState(() => addDays(today, DEFAULT_DAY_COUNT - 1));
  const plan = createKhatmPlan(today, finishDate);
  const { targetPageCount, remainingDayCount } = calculateKhatmDay(plan, today);
  return (
    <Screen
      title={t('quran.khatm.title')}
      footer={
        <Button
          label={t('quran.khatm.start')}
          onPress={() => store.setValue(khatmPlanValue, plan)}
        />
      }
    >
      <FeatureCard style={styles.card}>
        <Text variant="label" color="gold" align="center">
          {t('quran.khatm.pagesPerDay')}
        </Text>
        <Text variant="display" color="onImage" align="center" aria-live="polite">
          {formatDigits(targetPageCount)}
        </Text>
        <Text variant="label" color="onImage" align="center">
          {t('quran.khatm.introduction')}
        </Text>
      </FeatureCard>
      <SectionTitle>{t('quran.khatm.duration')}</SectionTitle>
      <ChipGroup
        label={t('quran.khatm.duration')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('common.dayCount', { count }),
        }))}
        value={remainingDayCount}
        onChange={(dayCount) => setFinishDate(addDays(today, dayCount - 1))}
      />
      <ListCard>
        <FinishDateRow value={finishDate} onChange={setFinishDate} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xl },
});

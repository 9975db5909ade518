import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { type ReactNode, useState } from 'react';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerLogPausedSinceValue, useStore, useToday } from '../../store';
import {
  Banner,
  Button,
  ChipGroup,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../ui';
import { DayPrayers } from './day-prayers';
import { PeriodCard } from './period-card';
import { resumeLog } from './prayer-log-actions';
import { useOwedPrayers, usePrayerLog } from './use-prayer-log';

const PERIODS = ['week', 'month'] as const;
type Period = (typeof PERIODS)[number];

export function PrayerLogScreen(): ReactNode {
  const { t, formatDate, formatNumber } = useLocalization();
  const store = useStore();
  const today = useToday();
  const log = usePrayerLog();
  const owedPrayers = useOwedPrayers();
  const [period, setPeriod] = useState<Period>('week');
  // Null follows today, across midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const selectedDate = pickedDate ?? today;

  return (
    <Screen
      title={t('prayerLog.title')}
      actions={
        selectedDate !== today && (
          <Button variant="plain" label={t('common.today')} onPress={() => setPickedDate(null)} />
        )
      }
    >
      {log.pausedSince !== null && (
        <Banner
          icon={PauseCircleIcon}
          message={t('prayerLog.pause.active')}
          actions={[{ label: t('prayerLog.pause.resume'), onPress: () => resumeLog(store, today) }]}
        />
      )}
      <ChipGroup<Period>
        label={t('prayerLog.title')}
        options={PERIODS.map((value) => ({ value, label: t(`prayerLog.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PeriodCard
        log={log}
        period={period}
        selectedDate={selectedDate}
        onSelect={(date) => setPickedDate(date === today ? null : date)}
      />
      <SectionTitle>
        {selectedDate === today ? t('common.today') : formatDate(selectedDate, 'full')}
      </SectionTitle>
      <DayPrayers log={log} date={selectedDate} />
      <ListCard>
        <ListRow
          icon={ArrowClockwiseIcon}
          title={t('prayerLog.makeUp.title')}
          value={formatNumber(owedPrayers.total)}
          onPress={() => router.push('/prayer-log/make-up')}
        />
        <SwitchRow
          icon={PauseCircleIcon}
          tone="accent"
          title={t('prayerLog.pause.title')}
          subtitle={t('prayerLog.pause.hint')}
          isOn={log.pausedSince !== null}
          onChange={(isOn) =>
            isOn ? store.setValue(prayerLogPausedSinceValue, today) : resumeLog(store, today)
          }
        />
      </ListCard>
    </Screen>
  );
}

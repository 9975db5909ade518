import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { type ReactNode, useState } from 'react';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { prayerLogPausedSinceValue, useStore, useToday, useValue } from '../../store';
import {
  Banner,
  Button,
  ChipGroup,
  Deferred,
  ListCard,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../ui';
import { DayPrayers } from './day-prayers';
import { MakeUpRow } from './make-up-row';
import { PeriodCard } from './period-card';
import { resumeLog } from './prayer-log-actions';

const PERIODS = ['week', 'month'] as const;
type Period = (typeof PERIODS)[number];

export function PrayerLogScreen(): ReactNode {
  const { t, formatDate } = useLocalization();
  const store = useStore();
  const today = useToday();
  const isPaused = useValue(prayerLogPausedSinceValue) !== null;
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
      {isPaused && (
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
        period={period}
        selectedDate={selectedDate}
        onSelect={(date) => setPickedDate(date === today ? null : date)}
      />
      <SectionTitle>
        {selectedDate === today ? t('common.today') : formatDate(selectedDate, 'full')}
      </SectionTitle>
      <DayPrayers date={selectedDate} />
      <Deferred>
        <ListCard>
          <MakeUpRow />
          <SwitchRow
            icon={PauseCircleIcon}
            tone="accent"
            title={t('prayerLog.pause.title')}
            subtitle={t('prayerLog.pause.hint')}
            isOn={isPaused}
            onChange={(isOn) =>
              isOn ? store.setValue(prayerLogPausedSinceValue, today) : resumeLog(store, today)
            }
          />
        </ListCard>
      </Deferred>
    </Screen>
  );
}

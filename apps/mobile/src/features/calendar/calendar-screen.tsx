import { type ReactNode, useState } from 'react';
import { CALENDAR_SYSTEMS, type CalendarSystem } from '../../domain/calendar';
import { MAX_ADJUSTMENT_DAYS } from '../../domain/hijri';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useStore, useToday, useValue } from '../../store';
import {
  Button,
  ChipGroup,
  Deferred,
  ListCard,
  Screen,
  SectionTitle,
  SPACING,
  StepperRow,
  Text,
} from '../../ui';
import { DayCard } from './day-card';
import { MonthCard } from './month-card';
import { UpcomingEvents } from './upcoming-events';

export function CalendarScreen(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const today = useToday();
  const { adjustmentDays } = useValue(hijriSettingsValue);
  const [system, setSystem] = useState<CalendarSystem>('hijri');
  // Null follows today, across midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const selectedDate = pickedDate ?? today;

  return (
    <Screen
      title={t('calendar.title')}
      actions={
        selectedDate !== today && (
          <Button variant="plain" label={t('common.today')} onPress={() => setPickedDate(null)} />
        )
      }
    >
      <ChipGroup<CalendarSystem>
        label={t('calendar.title')}
        options={CALENDAR_SYSTEMS.map((value) => ({
          value,
          label: t(`calendar.systems.${value}`),
        }))}
        value={system}
        onChange={setSystem}
      />
      <MonthCard system={system} selectedDate={selectedDate} onSelect={setPickedDate} />
      <Deferred>
        <DayCard date={selectedDate} />
        <SectionTitle>{t('calendar.upcoming')}</SectionTitle>
        <UpcomingEvents />
        <ListCard>
          <StepperRow
            isSigned
            title={t('calendar.adjustment')}
            min={-MAX_ADJUSTMENT_DAYS}
            max={MAX_ADJUSTMENT_DAYS}
            value={adjustmentDays}
            onChange={(value) => store.updateValue(hijriSettingsValue, { adjustmentDays: value })}
          />
        </ListCard>
        <Text variant="label" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
          {t('calendar.sightingNote')}
        </Text>
      </Deferred>
    </Screen>
  );
}
